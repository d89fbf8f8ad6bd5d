import {act, screen, waitFor} from '@testing-library/react-native';
import {buildCartridge} from '../../../dev/testing/builders';
import {renderPrinterRoute, testPrinter} from '../../../dev/testing/cartridgeScreens';
import {pressControl} from '../../../dev/testing/interactions';
import {buildMovement} from '../../../dev/testing/stockBuilders';
import type {Cartridge, SyncResponse} from '../../services/api/types';
import {DAY_MS} from '../../utils/dates';

const cartridge = buildCartridge(testPrinter, {level_pct: 50});

function renderDetail(overrides: Partial<Cartridge> = {}, records: Partial<SyncResponse> = {}) {
  return renderPrinterRoute(
    {name: 'PrinterDetail', params: {printerId: testPrinter.id}},
    {cartridges: [{...cartridge, ...overrides}], ...records},
  );
}

test('a cartridge states its level, status, threshold, source and age', async () => {
  await renderDetail();
  const name = /^Black, W2030A, 50%, OK, Reorder at 20% · Manual, (just now|\d min ago)$/;
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test('a cartridge shows its days left and spares', async () => {
  await renderDetail(
    {usage_pct_per_day: 5},
    {stock_movements: [buildMovement(1, {part_number: cartridge.part_number})]},
  );
  expect(screen.getByText('About 10 days left · 1 spare')).toBeOnTheScreen();
});

test('a level older than 30 days is marked', async () => {
  await renderDetail({level_updated_at: new Date(Date.now() - 31 * DAY_MS).toISOString()});
  expect(screen.getByText('This level may be out of date')).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('with auto_read %s an unreported level has %i notes', async (auto_read, expectedCount) => {
  await renderDetail(
    {level_unreported: true},
    {
      printers: [
        {
          ...testPrinter,
          auto_read,
          ip_address: '192.0.2.1',
          last_read_at: new Date().toISOString(),
        },
      ],
    },
  );
  expect(screen.queryAllByText("The printer doesn't report this level")).toHaveLength(
    expectedCount,
  );
});

test.each([
  [50, 0],
  [20, 1],
  [0, 1],
])('a cartridge at %i percent has %i Log replacement buttons', async (level_pct, expectedCount) => {
  await renderDetail({level_pct});
  expect(screen.queryAllByRole('button', {name: 'Log replacement, Black'})).toHaveLength(
    expectedCount,
  );
});

test('a printer without cartridges leads to the cartridge form', async () => {
  await renderDetail({}, {cartridges: []});
  await pressControl('Add cartridge');
  expect(screen.getByLabelText('Part number')).toBeOnTheScreen();
});

test('a printer that a teammate deletes is replaced by a notice', async () => {
  const {setRecords, runtime} = await renderDetail();
  setRecords({printers: [], cartridges: []});
  await act(() => runtime.sync.syncNow());
  expect(screen.getByText('This printer was deleted')).toBeOnTheScreen();
});

describe('the "New cartridge?" prompt', () => {
  test('leads to the replacement form', async () => {
    await renderDetail({replacement_suggested: true});
    await pressControl('Log replacement, Black');
    expect(screen.getByRole('button', {name: 'Save replacement'})).toBeOnTheScreen();
  });

  test('is dismissed without logging a replacement', async () => {
    const {store} = await renderDetail({replacement_suggested: true});
    await pressControl('Not replaced, Black');
    await waitFor(() => expect(screen.queryByText('New cartridge?')).toBeNull());
    expect(store.getState().view.replacements).toEqual({});
  });
});

describe('deleting the printer', () => {
  async function openConfirmation() {
    const app = await renderDetail();
    await pressControl('More actions');
    await pressControl('Delete');
    return app;
  }

  test('says what is deleted with it', async () => {
    await openConfirmation();
    expect(screen.getByText(/Its cartridges, their history and the spend/)).toBeOnTheScreen();
  });

  test('returns to the Dashboard when confirmed', async () => {
    await openConfirmation();
    await pressControl('Delete printer');
    expect(await screen.findByText('No printers yet')).toBeOnTheScreen();
  });

  test('keeps the printer when cancelled', async () => {
    const {store} = await openConfirmation();
    await pressControl('Cancel');
    expect(Object.keys(store.getState().view.printers)).toEqual([testPrinter.id]);
  });
});
