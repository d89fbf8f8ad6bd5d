import {act, fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {
  buildCartridge,
  buildPrinter,
  buildSession,
  buildWorkspace,
} from '../../../dev/testing/builders';
import {fillField, pressControl} from '../../../dev/testing/interactions';
import {renderApp, renderTestApp} from '../../../dev/testing/renderApp';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {SwipeRow} from '../../components/SwipeRow';
import {saveLevel} from '../../features/cartridges/cartridgeThunks';
import {ConnectionError} from '../../services/api/errors';
import {DAY_MS} from '../../utils/dates';

const library = buildPrinter({name: 'Library'});
const staffRoom = buildPrinter({name: 'Staff room', location: 'First floor'});
const warehouse = buildPrinter({name: 'Warehouse'});
const libraryBlack = buildCartridge(library, {level_pct: 90});
const records = {
  workspace: buildWorkspace({plan: 'pro'}),
  printers: [library, staffRoom, warehouse],
  cartridges: [
    libraryBlack,
    buildCartridge(staffRoom, {level_pct: 10, part_number: 'TN-760'}),
    buildCartridge(warehouse, {level_pct: 0}),
  ],
};
const freeRecords = {printers: [library], cartridges: [libraryBlack]};

function getPrinterNames() {
  return screen.queryAllByText(/^(Library|Staff room|Warehouse)$/).map(text => text.props.children);
}

async function runRowAction(actionName: string) {
  const row = screen.getByRole('button', {name: /^Library,/});
  await act(async () => {
    fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName}});
  });
}

async function renderBeforeFirstPull(pullChanges: () => Promise<never>) {
  const app = await startTestApp({session: null, records});
  app.api.pullChanges.mockImplementationOnce(pullChanges);
  await renderTestApp(app);
  await act(() => app.runtime.sync.beginSession(buildSession()));
}

test('an empty workspace offers to add or import printers', async () => {
  await renderApp();
  expect(screen.getByRole('button', {name: 'Add your first printer'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import from a spreadsheet'})).toBeOnTheScreen();
});

test('shows a skeleton until the first pull arrives', async () => {
  await renderBeforeFirstPull(() => new Promise(() => undefined));
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('a failed first pull can be retried', async () => {
  await renderBeforeFirstPull(() => Promise.reject(new ConnectionError()));
  await pressControl('Try again');
  expect(await screen.findByText('Library')).toBeOnTheScreen();
});

test('lists the worst printer first', async () => {
  await renderApp({records});
  expect(getPrinterNames()).toEqual(['Warehouse', 'Staff room', 'Library']);
});

test.each(['OK', 'Low', 'Out'])('counts the cartridges that are %s', async status => {
  await renderApp({records});
  expect(screen.getByLabelText(`${status}: 1 cartridge`)).toBeOnTheScreen();
});

test('the Reorder tab counts the low and out cartridges', async () => {
  await renderApp({records});
  expect(screen.getByRole('button', {name: 'Reorder, 2 to reorder'})).toBeOnTheScreen();
});

test.each([
  ['Low', 'Staff room'],
  ['Out', 'Warehouse'],
])('the %s filter keeps %s', async (filter, expected) => {
  await renderApp({records});
  await pressControl(filter, 'radio');
  expect(getPrinterNames()).toEqual([expected]);
});

test('search finds a printer by part number', async () => {
  await renderApp({records});
  await pressControl('Search');
  await fillField('Search printers', 'tn760');
  expect(getPrinterNames()).toEqual(['Staff room']);
});

test('a search without results can be reset', async () => {
  await renderApp({records});
  await pressControl('Search');
  await fillField('Search printers', 'plotter');
  await pressControl('Show all printers');
  expect(getPrinterNames()).toHaveLength(3);
});

test('pull to refresh pulls changes', async () => {
  const {setRecords} = await renderApp({records});
  setRecords({printers: [library], cartridges: [libraryBlack]});
  await act(() => screen.UNSAFE_getByType(FlatList).props.refreshControl.props.onRefresh());
  expect(getPrinterNames()).toEqual(['Library']);
});

test('marks a level that is older than 30 days', async () => {
  const level_updated_at = new Date(Date.now() - 31 * DAY_MS).toISOString();
  await renderApp({records: {...freeRecords, cartridges: [{...libraryBlack, level_updated_at}]}});
  expect(screen.getByText('1 level is out of date')).toBeOnTheScreen();
});

test("a level change re-renders only its printer's row", async () => {
  const {store} = await renderApp({records});
  // A row that renders creates a new props object for its SwipeRow.
  const getRowProps = () => screen.UNSAFE_getAllByType(SwipeRow).map(row => row.props);
  const previousProps = getRowProps();
  await act(() => store.dispatch(saveLevel(libraryBlack.id, 60)));
  const hasRendered = getRowProps().map((props, index) => props !== previousProps[index]);
  expect(hasRendered).toEqual([false, false, true]);
});

test('mounts only the first rows of 500 printers', async () => {
  const printers = Array.from({length: 500}, (_, index) => buildPrinter({name: `Room ${index}`}));
  await renderApp({records: {printers}});
  expect(screen.UNSAFE_getAllByType(SwipeRow).length).toBeLessThan(30);
});

test('the Delete action removes the printer after confirmation', async () => {
  await renderApp({records});
  await runRowAction('Delete');
  await pressControl('Delete printer');
  await screen.findByText('Deleted Library');
  expect(getPrinterNames()).toEqual(['Warehouse', 'Staff room']);
});

test("Add printer opens the Paywall at the free plan's limit", async () => {
  await renderApp({records: freeRecords});
  await pressControl('Add printer');
  expect(screen.getByRole('heading', {name: 'Tonerly Pro'})).toBeOnTheScreen();
});

test("Duplicate opens the Paywall at the free plan's limit", async () => {
  await renderApp({records: freeRecords});
  await runRowAction('Duplicate');
  expect(screen.getByRole('heading', {name: 'Tonerly Pro'})).toBeOnTheScreen();
});
