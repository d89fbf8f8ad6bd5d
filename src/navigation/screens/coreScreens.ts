import {CartridgeFormScreen} from '../../screens/cartridge/CartridgeFormScreen';
import {CartridgeHistoryScreen} from '../../screens/history/CartridgeHistoryScreen';
import {PrinterDetailScreen} from '../../screens/printer/PrinterDetailScreen';
import {ReplacementFormScreen} from '../../screens/replacement/ReplacementFormScreen';
import type {ScreenList} from './screenList';

export type CoreParams = {
  PrinterDetail: {printerId: string};
  CartridgeForm: {printerId: string; cartridgeId?: string};
  CartridgeHistory: {cartridgeId: string};
  ReplacementForm: {cartridgeId: string; replacementId?: string};
};

export const coreScreens: ScreenList<CoreParams> = {
  PrinterDetail: PrinterDetailScreen,
  CartridgeForm: CartridgeFormScreen,
  CartridgeHistory: CartridgeHistoryScreen,
  ReplacementForm: ReplacementFormScreen,
};
