import {
  buildLowFleet,
  buildMovement,
  buildOrderLine,
  buildPartMinimum,
  buildTick,
  getInstantDaysAgo,
} from '../../../dev/testing/stockBuilders';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {selectPart} from './partSelectors';
import {correctSpareCount, receiveSpares, setPartMinimum} from './stockThunks';

async function getPartAfter(records, thunk) {
  const {store} = await startTestApp({records});
  await store.dispatch(thunk);
  return selectPart(store.getState(), 'W2030A');
}

describe('receiveSpares', () => {
  test('turns a tick into a spare, with nothing more to buy', async () => {
    const part = await getPartAfter(buildLowFleet(buildTick()), receiveSpares('W2030A', 1));
    expect(part).toMatchObject({spareCount: 1, onOrderCount: 0, toBuyCount: 0});
  });

  test('closes ticks and lines oldest first', async () => {
    const fleet = buildLowFleet(buildTick(1), buildTick(4));
    const lines = [
      buildOrderLine(2, {at: getInstantDaysAgo(5)}),
      buildOrderLine(3, {at: getInstantDaysAgo(3)}),
    ];
    const part = await getPartAfter({...fleet, order_lines: lines}, receiveSpares('W2030A', 4));
    expect(part.orders).toMatchObject([
      {id: lines[1].id, quantity: 2},
      {id: fleet.cartridges[0].id, quantity: 1},
    ]);
  });

  test('logs a delivery that closes several lines as one entry', async () => {
    const part = await getPartAfter(
      {order_lines: [buildOrderLine(1), buildOrderLine(2)]},
      receiveSpares('W2030A', 5),
    );
    expect(part.ledger).toMatchObject([{movement: {quantity: 5}, balance: 5}]);
  });

  test('changes neither stock nor orders when the save fails', async () => {
    const {store, services} = await startTestApp({records: buildLowFleet(buildTick())});
    services.storage.writes.fail();
    await expect(store.dispatch(receiveSpares('W2030A', 1))).rejects.toThrow();
    expect(selectPart(store.getState(), 'W2030A')).toMatchObject({spareCount: 0, onOrderCount: 1});
  });
});

describe('correctSpareCount', () => {
  test('stores the difference to the current count', async () => {
    const part = await getPartAfter(
      {stock_movements: [buildMovement(5)]},
      correctSpareCount('W2030A', 2),
    );
    expect(part.ledger.at(-1)).toMatchObject({
      movement: {reason: 'adjusted', quantity: -3},
      balance: 2,
    });
  });

  test('follows a movement whose timestamp is ahead of this clock', async () => {
    const stock_movements = [buildMovement(5, {at: getInstantDaysAgo(-1)})];
    expect((await getPartAfter({stock_movements}, correctSpareCount('W2030A', 2))).spareCount).toBe(
      2,
    );
  });

  test('stores nothing for an unchanged count', async () => {
    const part = await getPartAfter(
      {stock_movements: [buildMovement(5)]},
      correctSpareCount('W2030A', 5),
    );
    expect(part.ledger).toHaveLength(1);
  });

  test('leaves orders open', async () => {
    const part = await getPartAfter(
      {order_lines: [buildOrderLine(2)]},
      correctSpareCount('W2030A', 2),
    );
    expect(part.onOrderCount).toBe(2);
  });
});

test('setPartMinimum replaces the minimum of another spelling', async () => {
  const {store} = await startTestApp({records: {part_minimums: [buildPartMinimum(1)]}});
  await store.dispatch(setPartMinimum('w2030-a', 3));
  expect(Object.values(store.getState().view.partMinimums)).toMatchObject([{minimum: 3}]);
});
