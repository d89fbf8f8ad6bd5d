import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {buildWorkspace} from '../../../dev/testing/builders';
import {pressControl} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {ConnectionError} from '../../services/api/errors';

const DENIED_TITLE = 'Notifications are off for Tonerly';

function renderSettings({permission = 'granted', plan = 'pro'} = {}) {
  const services = createFakeServices();
  services.notifications.permission = permission;
  const records = {workspace: buildWorkspace({plan})};
  return renderApp({services, records, route: {name: 'Tabs', params: {screen: 'Settings'}}});
}

test('leads from the locked row to the Paywall', async () => {
  await renderSettings({plan: 'free'});
  await pressControl('Low-stock alerts, needs Tonerly Pro');
  expect(screen.getByRole('button', {name: /^Subscribe/})).toBeVisible();
});

test("turns this phone's alerts off", async () => {
  const {store} = await renderSettings();
  await pressControl('Low-stock alerts', 'switch');
  expect(store.getState().preferences.areAlertsEnabled).toBe(false);
});

test('prompts for permission only when the user asks', async () => {
  const {services} = await renderSettings({permission: 'undetermined'});
  expect(services.notifications.requestCount).toBe(0);
  await pressControl('Allow notifications');
  expect(services.notifications.permission).toBe('granted');
});

test('opens the system settings from the denied banner', async () => {
  const {services} = await renderSettings({permission: 'denied'});
  await pressControl('Open Settings');
  expect(services.notifications.openSettingsCount).toBe(1);
});

test('removes the denied banner on return from the system settings', async () => {
  const {services} = await renderSettings({permission: 'denied'});
  expect(screen.getByText(DENIED_TITLE)).toBeVisible();
  services.notifications.permission = 'granted';
  await act(async () => services.lifecycle.setForeground(true));
  expect(screen.queryByText(DENIED_TITLE)).toBeNull();
});

test('saves the e-mail alerts switch', async () => {
  const {api} = await renderSettings();
  await pressControl('E-mail alerts', 'switch');
  expect(api.setEmailAlerts).toHaveBeenCalledWith(false);
});

test('reverts the e-mail alerts switch without a connection', async () => {
  const {api} = await renderSettings();
  api.setEmailAlerts.mockRejectedValue(new ConnectionError());
  await pressControl('E-mail alerts', 'switch');
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'E-mail alerts'})).toBeChecked();
});
