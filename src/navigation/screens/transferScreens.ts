import {ImportExportScreen} from '../../screens/transfer/ImportExportScreen';
import {ImportScreen} from '../../screens/transfer/ImportScreen';
import type {ScreenList} from './screenList';

export type TransferParams = {
  ImportExport: undefined;
  Import: undefined;
};

export const transferScreens: ScreenList<TransferParams> = {
  ImportExport: ImportExportScreen,
  Import: ImportScreen,
};
