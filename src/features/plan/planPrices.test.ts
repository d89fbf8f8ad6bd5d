import {FAKE_PLANS} from '../../../dev/fakes/fakeBilling';
import {getMonthlyCents, getSavingPct} from './planPrices';

const [monthly, yearly] = FAKE_PLANS;

test('spreads a yearly price over 12 months', () => {
  expect(getMonthlyCents(yearly)).toBe(333);
});

test('rounds the yearly saving down', () => {
  expect(getSavingPct({...yearly, priceCents: 4000}, [{...monthly, priceCents: 1000}])).toBe(66);
});

test.each([
  ['for the monthly plan', monthly, FAKE_PLANS],
  ['without a monthly plan', yearly, [yearly]],
  ['when the year costs more', {...yearly, priceCents: 9999}, FAKE_PLANS],
  ['across currencies', {...yearly, currency: 'EUR'}, FAKE_PLANS],
])('claims no saving %s', (_, plan, plans) => {
  expect(getSavingPct(plan, plans)).toBe(0);
});
