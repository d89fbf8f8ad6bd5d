import type {ScreenList} from './screenList';

export type PrinterSetupParams = {
  PrinterForm: {printerId?: string; duplicateOfId?: string} | undefined;
  FindPrinters: undefined;
};

export const printerSetupScreens: ScreenList<PrinterSetupParams> = {};
