import type {NavigatorScreenParams} from '@react-navigation/native';
import type {CoreParams} from './screens/coreScreens';
import type {PlanParams} from './screens/planScreens';
import type {PrinterSetupParams} from './screens/printerSetupScreens';
import type {SettingsParams} from './screens/settingsScreens';
import type {StockParams} from './screens/stockScreens';
import type {TransferParams} from './screens/transferScreens';

export type TabParamList = {
  Dashboard: undefined;
  Reorder: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & CoreParams &
  PrinterSetupParams &
  StockParams &
  SettingsParams &
  PlanParams &
  TransferParams;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
