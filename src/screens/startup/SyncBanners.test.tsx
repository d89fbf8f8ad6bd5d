import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';
import {saveLevel} from '../../features/cartridges/cartridgeThunks';
import {ApiError, ConnectionError} from '../../services/api/errors';

const printer = buildPrinter();
const cartridge = buildCartridge(printer);
const records = {printers: [printer], cartridges: [cartridge]};

async function renderRejectedEdit() {
  const {api, store} = await renderApp({records});
  api.sendWrite.mockRejectedValue(
    new ApiError(403, {code: 'plan_limit', message: 'Upgrade first.'}),
  );
  await act(() => store.dispatch(saveLevel(cartridge.id, 10)));
}

test('shows the offline banner when the network is lost', async () => {
  const {services} = await renderApp({records});
  act(() => services.network.setConnection('offline'));
  expect(screen.getByText('Offline – changes will sync')).toBeVisible();
});

test('shows the offline banner when Wi-Fi is up and the server is unreachable', async () => {
  const {api, runtime} = await renderApp({records});
  api.pullChanges.mockRejectedValue(new ConnectionError());
  await act(() => runtime.sync.syncNow());
  expect(screen.getByText('Offline – changes will sync')).toBeVisible();
});

test("shows the server's message for a rejected edit", async () => {
  await renderRejectedEdit();
  expect(await screen.findByText('A change was not saved. Upgrade first.')).toBeVisible();
});

test('removes the rejection message when it is dismissed', async () => {
  await renderRejectedEdit();
  fireEvent.press(await screen.findByRole('button', {name: 'Dismiss'}));
  expect(screen.queryByText(/was not saved/)).toBeNull();
});

test('reports a failed cache write', async () => {
  const {services, runtime} = await renderApp({records});
  services.storage.writes.fail();
  await act(() => runtime.sync.writeCache());
  expect(screen.getByText(/can't write to this phone's storage/)).toBeVisible();
});
