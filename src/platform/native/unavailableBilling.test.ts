import {unavailableBilling} from './unavailableBilling';

it('offers no plans', async () => {
  expect(await unavailableBilling.getPlans()).toEqual([]);
});

it('has no entitlement', async () => {
  expect(await unavailableBilling.currentEntitlement()).toBeNull();
});

it.each(['purchase', 'restore'])('rejects %s with a message for the user', async method => {
  await expect(unavailableBilling[method]('pro_monthly')).rejects.toThrow(
    "Purchases aren't available in this version of Tonerly.",
  );
});
