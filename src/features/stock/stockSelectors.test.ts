import {
  buildLowFleet,
  buildMovement,
  buildOrderLine,
  buildPartMinimum,
  buildTick,
  getInstantDaysAgo,
} from '../../../dev/testing/stockBuilders';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {toDate} from '../../utils/dates';
import {saveLevel} from '../cartridges/cartridgeThunks';
import {selectLedgers, selectSpareCount, selectStockUse} from './stockSelectors';

const fleet = buildLowFleet({}, buildTick());
const [cartridge, tickedCartridge] = fleet.cartridges;

async function loadState(records) {
  const {store} = await startTestApp({records: {...fleet, ...records}});
  return store.getState();
}

describe('selectSpareCount', () => {
  test.each([
    ['null without records', {}, null],
    ['null after a movement that only closed a line', {stock_movements: [buildMovement(0)]}, null],
    ['zero with only a minimum', {part_minimums: [buildPartMinimum(2)]}, 0],
    ['zero once the spares are used', {stock_movements: [buildMovement(1), buildMovement(-1)]}, 0],
    [
      'the sum over every spelling',
      {stock_movements: [buildMovement(1), buildMovement(2, {part_number: 'w2030-a'})]},
      3,
    ],
  ])('is %s', async (_, records, expected) => {
    expect(selectSpareCount(await loadState(records), 'W2030A')).toBe(expected);
  });
});

describe('selectStockUse', () => {
  const oldLine = buildOrderLine(1, {at: getInstantDaysAgo(5)});
  const newLine = buildOrderLine(1);

  test('takes a spare and leaves the order lines open', async () => {
    const state = await loadState({stock_movements: [buildMovement(1)], order_lines: [newLine]});
    expect(selectStockUse(state, cartridge.id, true)).toEqual({
      part_number: 'W2030A',
      takes_spare: true,
    });
  });

  test('takes no spare when the user declines', async () => {
    const state = await loadState({stock_movements: [buildMovement(1)]});
    expect(selectStockUse(state, cartridge.id, false)).toBeNull();
  });

  test('closes the oldest line when no spare is in stock', async () => {
    const state = await loadState({order_lines: [newLine, oldLine]});
    expect(selectStockUse(state, cartridge.id, true)).toEqual({
      part_number: 'W2030A',
      takes_spare: false,
      order_line_id: oldLine.id,
    });
  });

  test('skips a line that is already closed', async () => {
    const closure = buildMovement(0, {order_line_id: oldLine.id, closed_quantity: 1});
    const state = await loadState({order_lines: [newLine, oldLine], stock_movements: [closure]});
    expect(selectStockUse(state, cartridge.id, false).order_line_id).toBe(newLine.id);
  });

  test('closes no line for a ticked cartridge', async () => {
    const state = await loadState({order_lines: [oldLine]});
    expect(selectStockUse(state, tickedCartridge.id, false)).toBeNull();
  });

  test('closes no line that was ordered after the date of the replacement', async () => {
    const state = await loadState({order_lines: [newLine]});
    expect(selectStockUse(state, cartridge.id, false, toDate(Date.parse(oldLine.at)))).toBeNull();
  });
});

test('a level save does not recompute the ledgers', async () => {
  const {store, services} = await startTestApp({
    records: {...fleet, stock_movements: [buildMovement(1)]},
  });
  services.network.setConnection('offline');
  const ledgers = selectLedgers(store.getState());
  await store.dispatch(saveLevel(cartridge.id, 5));
  expect(selectLedgers(store.getState())).toBe(ledgers);
});
