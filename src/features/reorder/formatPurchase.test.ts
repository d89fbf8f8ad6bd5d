import {buildLowFleet, buildPartMinimum} from '../../../dev/testing/stockBuilders';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {createMoneyFormatter} from '../../utils/money';
import {formatPurchase} from './formatPurchase';
import {selectPurchase} from './reorderSelectors';

async function formatRecords(records) {
  const {store} = await startTestApp({records});
  return formatPurchase(selectPurchase(store.getState()), createMoneyFormatter('USD', 'en-US'));
}

test('lists each part with its quantity, and the estimated total', async () => {
  const cyan = {name: 'Cyan', part_number: 'w2031-a', unit_cost: '0.10'};
  expect(await formatRecords(buildLowFleet({unit_cost: '80.00'}, {}, cyan))).toBe(
    'Printer supplies order\n\n2 × W2030A (Black)\n1 × w2031-a (Cyan)\n\nEstimated total: $160.10',
  );
});

test('says that the total lacks a cost', async () => {
  const text = await formatRecords(buildLowFleet({unit_cost: '80.00'}, {part_number: 'TN-760'}));
  expect(text).toContain('Estimated total: $80.00 (cost missing for 1 part)');
});

test('has no total when no part has a cost', async () => {
  expect(await formatRecords({part_minimums: [buildPartMinimum(2)]})).toBe(
    'Printer supplies order\n\n2 × W2030A',
  );
});

test('keeps a part number that looks like a translation placeholder', async () => {
  const text = await formatRecords(buildLowFleet({part_number: '$t(title) {{name}} $&'}));
  expect(text).toContain('1 × $t(title) {{name}} $& (Black)');
});
