import {BILLING_FAILURE_MESSAGE} from '../../../dev/fakes/fakeBilling';
import {buildWorkspace} from '../../../dev/testing/builders';
import {acceptReceipts} from '../../../dev/testing/acceptReceipts';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {ApiError, ConnectionError} from '../../services/api/errors';
import {purchasePlan, restorePurchases} from './planThunks';

async function startApp() {
  const app = await startTestApp();
  acceptReceipts(app);
  const purchase = () => app.store.dispatch(purchasePlan('pro_yearly'));
  const restore = () => app.store.dispatch(restorePurchases());
  return {...app, billing: app.services.billing, purchase, restore};
}

function expectFailure(result, messagePattern) {
  expect(result).toEqual({outcome: 'failed', message: expect.stringMatching(messagePattern)});
}

describe('purchasePlan', () => {
  test("sends the store's receipt to the server", async () => {
    const {api, billing, purchase} = await startApp();
    expect(await purchase()).toEqual({outcome: 'active'});
    expect(api.submitReceipt).toHaveBeenCalledWith(billing.entitlement.receipt);
  });

  test('sends nothing after a cancellation', async () => {
    const {api, billing, purchase} = await startApp();
    billing.outcome = 'cancel';
    expect(await purchase()).toEqual({outcome: 'cancelled'});
    expect(api.submitReceipt).not.toHaveBeenCalled();
  });

  test("reports the store's failure", async () => {
    const {billing, purchase} = await startApp();
    billing.outcome = 'fail';
    expectFailure(await purchase(), BILLING_FAILURE_MESSAGE);
  });

  test('does not charge while the server is unreachable', async () => {
    const {api, billing, purchase} = await startApp();
    api.pullChanges.mockRejectedValue(new ConnectionError());
    expectFailure(await purchase(), /need a connection/);
    expect(billing.purchasedPlanIds).toEqual([]);
  });

  test('does not charge when another phone has bought Pro meanwhile', async () => {
    const {billing, purchase, setRecords} = await startApp();
    setRecords({workspace: buildWorkspace({plan: 'pro'})});
    expect(await purchase()).toEqual({outcome: 'active'});
    expect(billing.purchasedPlanIds).toEqual([]);
  });

  test.each([
    new ConnectionError(),
    new ApiError(503, {code: 'unavailable', message: 'Try later.'}),
  ])('is pending when the delivery fails with %p', async error => {
    const {api, purchase} = await startApp();
    api.submitReceipt.mockRejectedValue(error);
    expect(await purchase()).toEqual({outcome: 'pending'});
  });

  test('delivers an undelivered purchase in place of charging again', async () => {
    const {api, billing, purchase} = await startApp();
    api.submitReceipt.mockRejectedValueOnce(new ConnectionError());
    await purchase();
    expect(await purchase()).toEqual({outcome: 'active'});
    expect(billing.purchasedPlanIds).toHaveLength(1);
  });

  test("reports the server's refusal", async () => {
    const {api, purchase} = await startApp();
    api.submitReceipt.mockRejectedValue(
      new ApiError(409, {code: 'receipt_used', message: 'Used.'}),
    );
    expectFailure(await purchase(), 'Used.');
  });
});

describe('restorePurchases', () => {
  test("activates the store account's subscription", async () => {
    const {billing, restore} = await startApp();
    billing.entitlement = {receipt: 'earlier-receipt'};
    expect(await restore()).toEqual({outcome: 'active'});
  });

  test('says when there is nothing to restore', async () => {
    const {restore} = await startApp();
    expectFailure(await restore(), /no Tonerly Pro subscription/);
  });

  test('says when the subscription has ended', async () => {
    const app = await startApp();
    acceptReceipts(app, '2020-01-01T00:00:00.000Z');
    app.billing.entitlement = {receipt: 'expired-receipt'};
    expectFailure(await app.restore(), /has ended/);
  });

  test("reports the store's failure", async () => {
    const {billing, restore} = await startApp();
    billing.outcome = 'fail';
    expectFailure(await restore(), BILLING_FAILURE_MESSAGE);
  });
});
