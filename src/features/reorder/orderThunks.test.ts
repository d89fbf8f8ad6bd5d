import {
  buildLowFleet,
  buildMovement,
  buildOrderLine,
  buildPartMinimum,
  buildTick,
} from '../../../dev/testing/stockBuilders';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {selectPart} from '../stock/partSelectors';
import {cancelOrders, markAllOrdered, orderPart} from './orderThunks';
import {selectPurchase} from './reorderSelectors';

async function getOrdersAfter(records, thunk) {
  const {store} = await startTestApp({records});
  await store.dispatch(thunk);
  const {cartridges, orderLines} = store.getState().view;
  return {
    ticks: records.cartridges.map(({id}) => cartridges[id].ordered),
    lineQuantities: Object.values(orderLines).map(({quantity}) => quantity),
  };
}

describe('markAllOrdered', () => {
  test('ticks the low cartridges of a part without spares', async () => {
    const records = buildLowFleet({}, buildTick(), {level_pct: 80});
    expect(await getOrdersAfter(records, markAllOrdered())).toEqual({
      ticks: [true, true, false],
      lineQuantities: [],
    });
  });

  test('ticks only as many cartridges as are to buy, lowest level first', async () => {
    const records = {...buildLowFleet({}, {level_pct: 0}), order_lines: [buildOrderLine(1)]};
    expect(await getOrdersAfter(records, markAllOrdered())).toEqual({
      ticks: [false, true],
      lineQuantities: [1],
    });
  });

  test('puts the remainder for a minimum on a line', async () => {
    const records = {...buildLowFleet({}), part_minimums: [buildPartMinimum(2)]};
    expect(await getOrdersAfter(records, markAllOrdered())).toEqual({
      ticks: [true],
      lineQuantities: [2],
    });
  });

  test('makes one line for a part with spares', async () => {
    const records = {...buildLowFleet({}, {}, {}), stock_movements: [buildMovement(1)]};
    expect(await getOrdersAfter(records, markAllOrdered())).toEqual({
      ticks: [false, false, false],
      lineQuantities: [2],
    });
  });

  test('is undone by cancelling the orders that it returns', async () => {
    const records = {...buildLowFleet({}, buildTick()), part_minimums: [buildPartMinimum(2)]};
    const {store} = await startTestApp({records});
    await store.dispatch(cancelOrders(await store.dispatch(markAllOrdered())));
    expect(selectPurchase(store.getState()).unitCount).toBe(3);
  });
});

test('orderPart puts units beyond the need on a line', async () => {
  expect(await getOrdersAfter(buildLowFleet({}), orderPart('W2030A', 5))).toEqual({
    ticks: [true],
    lineQuantities: [4],
  });
});

test('cancelling a partly received line keeps the received units', async () => {
  const line = buildOrderLine(3);
  const delivery = buildMovement(1, {order_line_id: line.id, closed_quantity: 1});
  const {store} = await startTestApp({records: {order_lines: [line], stock_movements: [delivery]}});
  await store.dispatch(cancelOrders([{kind: 'line', id: line.id}]));
  expect(selectPart(store.getState(), 'W2030A')).toMatchObject({spareCount: 1, onOrderCount: 0});
});
