import {BILLING_FAILURE_MESSAGE, createFakeBilling} from './fakeBilling';

afterEach(() => jest.useRealTimers());

test('a yearly purchase issues a receipt that expires in twelve months', async () => {
  jest.useFakeTimers({now: new Date('2027-03-15T12:00:00.000Z')});

  const result = await createFakeBilling().purchase('pro_yearly');

  expect(result.entitlement.receipt).toMatch(/^dev:\w+:2028-03-15T/);
});

test('restore returns the purchased entitlement', async () => {
  const billing = createFakeBilling();
  const {entitlement} = await billing.purchase('pro_monthly');

  expect(await billing.restore()).toEqual(entitlement);
});

test('a cancelled purchase leaves no entitlement', async () => {
  const billing = createFakeBilling();
  billing.outcome = 'cancel';

  expect(await billing.purchase('pro_monthly')).toEqual({outcome: 'cancelled'});
  expect(await billing.currentEntitlement()).toBeNull();
});

test('a failed purchase rejects with a message for the user', async () => {
  const billing = createFakeBilling();
  billing.outcome = 'fail';

  await expect(billing.purchase('pro_monthly')).rejects.toThrow(BILLING_FAILURE_MESSAGE);
});
