import {screen} from '@testing-library/react-native';
import {
  buildCartridge,
  buildMember,
  buildOwner,
  buildReplacement,
  MEMBER_USER_ID,
  OWNER_USER_ID,
} from '../../../dev/testing/builders';
import {testPrinter} from '../../../dev/testing/cartridgeScreens';
import {pressControl} from '../../../dev/testing/interactions';
import {renderTestApp} from '../../../dev/testing/renderApp';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {loadLevelHistory} from '../../features/levelHistory/levelHistoryThunks';
import {ConnectionError} from '../../services/api/errors';
import type {LevelEvent, Replacement} from '../../services/api/types';
import {createId} from '../../utils/ids';

const cartridge = buildCartridge(testPrinter);
const route = {name: 'CartridgeHistory', params: {cartridgeId: cartridge.id}} as const;

function buildEvent(level_pct: number, date: string, user_id = OWNER_USER_ID): LevelEvent {
  return {
    id: createId(),
    cartridge_id: cartridge.id,
    level_pct,
    source: 'manual',
    user_id,
    at: `${date}T12:00:00.000Z`,
  };
}

async function startApp(events: LevelEvent[], replacements: Replacement[] = []) {
  const members = [buildOwner(), buildMember()];
  const app = await startTestApp({
    records: {printers: [testPrinter], cartridges: [cartridge], members, replacements},
  });
  app.api.getLevelEvents.mockResolvedValue({events, next_cursor: null});
  return app;
}

function getRowValues() {
  return screen.getAllByText(/^(\d+%|\$[\d.]+)$/).map(text => text.props.children);
}

test('lists level updates and replacements, newest first', async () => {
  const events = [buildEvent(70, '2024-05-20'), buildEvent(5, '2024-04-02')];
  await renderTestApp(
    await startApp(events, [buildReplacement(cartridge, {replaced_on: '2024-04-10'})]),
    route,
  );
  expect(getRowValues()).toEqual(['70%', '$80.00', '5%']);
});

test.each([
  [OWNER_USER_ID, 'You'],
  [MEMBER_USER_ID, 'member@example.com'],
  [createId(), 'Former member'],
])('attributes a change by user %#', async (userId, expected) => {
  await renderTestApp(await startApp([buildEvent(70, '2024-05-20', userId)]), route);
  expect(screen.getByText(` · ${expected}`, {exact: false})).toBeOnTheScreen();
});

test('appends the next page', async () => {
  const app = await startApp([buildEvent(90, '2024-04-02')]);
  app.api.getLevelEvents.mockResolvedValueOnce({
    events: [buildEvent(70, '2024-05-20')],
    next_cursor: 'next',
  });
  await renderTestApp(app, route);
  await pressControl('Show older');
  expect(getRowValues()).toEqual(['70%', '90%']);
});

test('shows the cached events when the server is unreachable', async () => {
  const app = await startApp([buildEvent(70, '2024-05-20')]);
  await app.store.dispatch(loadLevelHistory(cartridge.id));
  app.api.getLevelEvents.mockRejectedValue(new ConnectionError());
  await renderTestApp(app, route);
  expect(getRowValues()).toEqual(['70%']);
  expect(screen.getByText(/some may be missing/)).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const app = await startApp([buildEvent(70, '2024-05-20')]);
  app.api.getLevelEvents.mockRejectedValueOnce(new ConnectionError());
  await renderTestApp(app, route);
  await pressControl('Try again');
  expect(getRowValues()).toEqual(['70%']);
});

test('a replacement opens its form', async () => {
  await renderTestApp(await startApp([], [buildReplacement(cartridge)]), route);
  await pressControl(/^Replaced,/);
  expect(screen.getByRole('heading', {name: 'Edit replacement'})).toBeOnTheScreen();
});

test('a replacement without a cost says so', async () => {
  await renderTestApp(await startApp([], [buildReplacement(cartridge, {cost: null})]), route);
  expect(screen.getByText(/Cost missing/)).toBeOnTheScreen();
});

test('shows an empty state without entries', async () => {
  await renderTestApp(await startApp([]), route);
  expect(screen.getByText('No history yet')).toBeOnTheScreen();
});
