import {
  FindPrintersScreen,
  type FindPrintersParams,
} from '../../screens/printerSetup/FindPrintersScreen';
import {
  PrinterFormScreen,
  type PrinterFormParams,
} from '../../screens/printerSetup/PrinterFormScreen';
import type {ScreenList} from './screenList';

export type PrinterSetupParams = {
  PrinterForm: PrinterFormParams | undefined;
  FindPrinters: FindPrintersParams | undefined;
};

export const printerSetupScreens: ScreenList<PrinterSetupParams> = {
  PrinterForm: PrinterFormScreen,
  FindPrinters: FindPrintersScreen,
};
