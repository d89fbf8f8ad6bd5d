import {Linking} from 'react-native';
import {nativeLinks} from './links';

it('opens a URL', async () => {
  await nativeLinks.openUrl('https://example.com/legal/terms.html');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/legal/terms.html');
});

it("opens the app's page in the system settings", async () => {
  await nativeLinks.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
