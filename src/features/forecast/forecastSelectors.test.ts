import {buildLowFleet, getInstantDaysAgo} from '../../../dev/testing/stockBuilders';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {selectLowSoonItems, selectStalePrinters} from './forecastSelectors';

test('selectLowSoonItems lists OK cartridges within 14 days of their threshold, soonest first', async () => {
  const levels = [35, 34, 20, 23];
  const records = buildLowFleet(...levels.map(level_pct => ({level_pct, usage_pct_per_day: 1})), {
    level_pct: 21,
  });
  const {store} = await startTestApp({records});
  const items = selectLowSoonItems(store.getState(), Date.now());
  expect(items.map(({daysUntilLow}) => daysUntilLow)).toEqual([3, 14]);
});

test('selectStalePrinters lists the printer with the oldest level first', async () => {
  const records = buildLowFleet(
    ...[31, 2, 90].map(dayCount => ({level_updated_at: getInstantDaysAgo(dayCount)})),
  );
  const {store} = await startTestApp({records});
  const stalePrinters = selectStalePrinters(store.getState(), Date.now());
  expect(stalePrinters.map(({printer}) => printer.name)).toEqual(['Room 3', 'Room 1']);
});
