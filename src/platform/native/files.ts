import {errorCodes, isErrorWithCode, pick, types} from '@react-native-documents/picker';
import {Buffer} from 'buffer';
import {Share} from 'react-native';
import FileShare from 'react-native-share';
import type {Files} from '../types';

/** Android's document providers also label CSV files as plain text, Excel or untyped data. */
const CSV_FILE_TYPES = [
  types.csv,
  types.plainText,
  types.xls,
  'application/csv',
  'application/octet-stream',
].flat();

/** React Native's `fetch` reads the `file://` URIs of iOS and the `content://` URIs of Android. */
async function readBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export const nativeFiles: Files = {
  async pickCsvFile() {
    try {
      const [file] = await pick({mode: 'import', type: CSV_FILE_TYPES});
      return {name: file.name ?? '', byteCount: file.size, readBytes: () => readBytes(file.uri)};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async shareCsvFile(fileName, text) {
    await FileShare.open({
      // Both platforms use `filenames` verbatim, whereas Android adds an extension to `filename`.
      urls: [`data:text/csv;base64,${Buffer.from(text, 'utf8').toString('base64')}`],
      filenames: [fileName],
      type: 'text/csv',
      // The library's FileProvider serves the internal cache directory only.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.share({message: text});
  },
};
