import {CurrencyScreen} from '../../screens/settings/CurrencyScreen';
import {DeleteDataScreen} from '../../screens/settings/DeleteDataScreen';
import {InvitationsScreen} from '../../screens/team/InvitationsScreen';
import {TeamScreen} from '../../screens/team/TeamScreen';
import type {ScreenList} from './screenList';

export type SettingsParams = {
  Team: undefined;
  Invitations: undefined;
  DeleteData: undefined;
  Currency: undefined;
};

export const settingsScreens: ScreenList<SettingsParams> = {
  Team: TeamScreen,
  Invitations: InvitationsScreen,
  DeleteData: DeleteDataScreen,
  Currency: CurrencyScreen,
};
