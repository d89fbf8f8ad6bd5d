import SystemClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../types';

export const nativeClipboard: Clipboard = {
  async setText(text) {
    SystemClipboard.setString(text);
  },
};
