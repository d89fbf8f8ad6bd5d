import SystemClipboard from '@react-native-clipboard/clipboard';
import {nativeClipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

it('copies the text', async () => {
  await nativeClipboard.setText('TK-5240K');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('TK-5240K');
});
