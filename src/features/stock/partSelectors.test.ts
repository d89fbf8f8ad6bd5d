import {
  buildLowFleet,
  buildMovement,
  buildOrderLine,
  buildPartMinimum,
  buildTick,
} from '../../../dev/testing/stockBuilders';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {filterParts, selectParts} from './partSelectors';

const sixPrinters = buildLowFleet({}, {}, {}, {}, {}, {level_pct: 0});

async function loadParts(records) {
  const {store} = await startTestApp({records});
  return selectParts(store.getState());
}

test.each([
  ['nothing else', {}, 6],
  ['four spares', {stock_movements: [buildMovement(4)]}, 2],
  ['a minimum of three', {part_minimums: [buildPartMinimum(3)]}, 9],
  ['five on order', {order_lines: [buildOrderLine(5)]}, 1],
  ['ten spares', {stock_movements: [buildMovement(10)]}, 0],
])('the quantity to buy for six low cartridges and %s', async (_, records, expected) => {
  const [part] = await loadParts({...sixPrinters, ...records});
  expect(part.toBuyCount).toBe(expected);
});

test('ticks and lines are both on order', async () => {
  const [part] = await loadParts({...buildLowFleet(buildTick()), order_lines: [buildOrderLine(2)]});
  expect(part.onOrderCount).toBe(3);
});

test('a line that two phones both closed does not reduce another line', async () => {
  const line = buildOrderLine(2);
  const closure = {order_line_id: line.id, closed_quantity: 2};
  const [part] = await loadParts({
    ...sixPrinters,
    order_lines: [line, buildOrderLine(3)],
    stock_movements: [buildMovement(0, closure), buildMovement(0, closure)],
  });
  expect(part.onOrderCount).toBe(3);
});

test('a part is named as typed on its oldest cartridge', async () => {
  const parts = await loadParts(buildLowFleet({part_number: 'tn-760'}, {part_number: 'TN760'}));
  expect(parts.map(({partNumber}) => partNumber)).toEqual(['tn-760']);
});

test('a part takes its cost from another cartridge when the low one has none', async () => {
  const [part] = await loadParts(buildLowFleet({}, {level_pct: 90, unit_cost: '45.50'}));
  expect(part.unitCents).toBe(4550);
});

test('a part without cartridges is listed only while it has spares', async () => {
  const parts = await loadParts({
    stock_movements: [
      buildMovement(1),
      buildMovement(-1),
      buildMovement(2, {part_number: 'TN-760'}),
    ],
  });
  expect(parts.map(({partNumber}) => partNumber)).toEqual(['TN-760']);
});

test.each(['tn 76', 'drum'])('the query "%s" finds a part', async query => {
  const parts = await loadParts(buildLowFleet({}, {name: 'Drum unit', part_number: 'TN-760'}));
  expect(filterParts(parts, query).map(({partNumber}) => partNumber)).toEqual(['TN-760']);
});
