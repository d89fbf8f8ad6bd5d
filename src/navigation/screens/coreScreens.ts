import type {ScreenList} from './screenList';

export type CoreParams = {
  PrinterDetail: {printerId: string};
  CartridgeForm: {printerId: string; cartridgeId?: string};
  CartridgeHistory: {cartridgeId: string};
  ReplacementForm: {cartridgeId: string; replacementId?: string};
};

export const coreScreens: ScreenList<CoreParams> = {};
