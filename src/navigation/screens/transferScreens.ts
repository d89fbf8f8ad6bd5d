import {ImportExportScreen} from '../../screens/transfer/ImportExportScreen';
import type {ScreenList} from './screenList';

export type TransferParams = {
  ImportExport: undefined;
  Import: undefined;
};

export const transferScreens: ScreenList<TransferParams> = {ImportExport: ImportExportScreen};
