import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {saveLevel} from '../cartridges/cartridgeThunks';
import {filterPrinters} from './filterPrinters';
import {selectPrinterSummaries, selectStatusCounts} from './printerSelectors';

const printers = ['Room 10', 'Room 2', 'Büro', 'Warehouse'].map(name => buildPrinter({name}));
const cartridges = [
  buildCartridge(printers[0]),
  buildCartridge(printers[1]),
  buildCartridge(printers[2], {level_pct: 10, part_number: 'TN-760'}),
  buildCartridge(printers[3], {level_pct: 0}),
];

let store;

beforeEach(async () => {
  ({store} = await startTestApp({records: {printers, cartridges}}));
});

function getNames(filter, query) {
  const summaries = filterPrinters(selectPrinterSummaries(store.getState()), filter, query);
  return summaries.map(({printer}) => printer.name);
}

test('sorts by worst status and then by name', () => {
  expect(getNames('all', '')).toEqual(['Warehouse', 'Büro', 'Room 2', 'Room 10']);
});

test('counts the cartridges in each status', () => {
  expect(selectStatusCounts(store.getState())).toEqual({ok: 2, low: 1, out: 1});
});

test('filters by status', () => {
  expect(getNames('low', '')).toEqual(['Büro']);
});

test.each(['buro', 'tn760', '760 BÜRO'])('the query %j finds its printer', query => {
  expect(getNames('all', query)).toEqual(['Büro']);
});

test("a level save changes only its printer's summary", async () => {
  const before = selectPrinterSummaries(store.getState());
  await store.dispatch(saveLevel(cartridges[0].id, 40));
  const changed = selectPrinterSummaries(store.getState()).filter(item => !before.includes(item));
  expect(changed.map(({printer}) => printer.name)).toEqual(['Room 10']);
});
