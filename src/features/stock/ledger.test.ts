import {buildMovement, getInstantDaysAgo} from '../../../dev/testing/stockBuilders';
import {buildLedger} from './ledger';

function getBalances(movements) {
  return buildLedger(movements).map(({balance}) => balance);
}

test('folds movements in time order, whatever their arrival order', () => {
  const use = buildMovement(-1, {at: getInstantDaysAgo(1)});
  const delivery = buildMovement(4, {at: getInstantDaysAgo(2)});
  expect(getBalances([use, delivery])).toEqual([4, 3]);
});

test('orders movements with the same timestamp by id', () => {
  const at = getInstantDaysAgo(1);
  expect(getBalances([buildMovement(-1, {at, id: 'b'}), buildMovement(2, {at, id: 'a'})])).toEqual([
    2, 1,
  ]);
});

test('taking the last spare twice does not reduce the next delivery', () => {
  expect(getBalances([1, -1, -1, 3].map(quantity => buildMovement(quantity)))).toEqual([
    1, 0, 0, 3,
  ]);
});

test('omits a movement that only closes an order line', () => {
  expect(buildLedger([buildMovement(0, {order_line_id: 'line', closed_quantity: 1})])).toEqual([]);
});
