import type {DiscoveredPrinter} from '../../platform/printerTypes';
import type {ScreenList} from './screenList';

export type PrinterSetupParams = {
  PrinterForm:
    | {
        printerId?: string;
        duplicateOfId?: string;
        startsAutoRead?: boolean;
        discovered?: DiscoveredPrinter;
      }
    | undefined;
  FindPrinters: {printerId?: string} | undefined;
};

export const printerSetupScreens: ScreenList<PrinterSetupParams> = {};
