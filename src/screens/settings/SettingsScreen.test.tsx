import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildCartridge,
  buildPrinter,
  buildSession,
  MEMBER_USER_ID,
} from '../../../dev/testing/builders';
import {pressControl} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {saveLevel} from '../../features/cartridges/cartridgeThunks';
import {ConnectionError} from '../../services/api/errors';

const printer = buildPrinter();
const cartridge = buildCartridge(printer);

function renderSettings(session?) {
  const records = {printers: [printer], cartridges: [cartridge]};
  return renderApp({records, session, route: {name: 'Tabs', params: {screen: 'Settings'}}});
}

async function renderWithPendingEdit() {
  const {api, store} = await renderSettings();
  api.sendWrite.mockRejectedValue(new ConnectionError());
  await act(() => store.dispatch(saveLevel(cartridge.id, 40)));
}

test('shows the pending count and the last sync', async () => {
  await renderWithPendingEdit();
  expect(screen.getByText('1 change waiting Last sync just now')).toBeVisible();
});

test('signs out at once when nothing is pending', async () => {
  await renderSettings();
  await pressControl('Sign out');
  expect(await screen.findByRole('button', {name: 'Send code'})).toBeVisible();
});

test('warns before signing out with a pending edit', async () => {
  await renderWithPendingEdit();
  await pressControl('Sign out');
  expect(await screen.findByText("1 change hasn't synced")).toBeVisible();
});

test('stores the chosen appearance', async () => {
  const {store} = await renderSettings();
  fireEvent.press(screen.getByRole('radio', {name: 'Dark'}));
  expect(store.getState().preferences.appearance).toBe('dark');
});

test("hides the owner's rows from a member", async () => {
  await renderSettings(buildSession({user_id: MEMBER_USER_ID}));
  expect(screen.queryAllByRole('button', {name: /Delete all data|Currency/})).toEqual([]);
});

test.each([
  ['british', 'GBP'],
  ['xof', 'XOF'],
])('the currency query %j selects %s', async (query, code) => {
  const {api} = await renderSettings();
  await pressControl('Currency, USD');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await pressControl(new RegExp(`${code}$`));
  await waitFor(() => expect(api.setCurrency).toHaveBeenCalledWith(code));
});
