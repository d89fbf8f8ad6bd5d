import {setImmediate as flushPromises} from 'node:timers/promises';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {buildSession, MEMBER_USER_ID} from '../../../dev/testing/builders';
import {startTestApp} from '../../../dev/testing/startTestApp';
import {ConnectionError} from '../../services/api/errors';

async function startSubscribedApp(session = buildSession()) {
  const services = createFakeServices();
  services.billing.entitlement = {receipt: 'first'};
  const app = await startTestApp({services, session});
  await flushPromises();
  return {
    ...app,
    getSentReceipts: () => app.api.submitReceipt.mock.calls.flat(),
    async reopenApp() {
      services.lifecycle.setForeground(false);
      services.lifecycle.setForeground(true);
      await flushPromises();
    },
  };
}

test("delivers the store's receipt once the owner's workspace has loaded", async () => {
  const {getSentReceipts} = await startSubscribedApp();
  expect(getSentReceipts()).toEqual(['first']);
});

test("never delivers a member's receipt", async () => {
  const app = await startSubscribedApp(buildSession({user_id: MEMBER_USER_ID}));
  await app.reopenApp();
  expect(app.getSentReceipts()).toEqual([]);
});

test('does not repeat a delivery that the server answered', async () => {
  const {getSentReceipts, reopenApp} = await startSubscribedApp();
  await reopenApp();
  expect(getSentReceipts()).toEqual(['first']);
});

test('delivers a renewal when the app returns to the foreground', async () => {
  const {services, getSentReceipts, reopenApp} = await startSubscribedApp();
  services.billing.entitlement = {receipt: 'renewal'};
  await reopenApp();
  expect(getSentReceipts()).toEqual(['first', 'renewal']);
});

test('repeats an unanswered delivery on reconnection', async () => {
  const {api, services, getSentReceipts, reopenApp} = await startSubscribedApp();
  services.billing.entitlement = {receipt: 'renewal'};
  api.submitReceipt.mockRejectedValueOnce(new ConnectionError());
  await reopenApp();
  services.network.setConnection('offline');
  services.network.setConnection('wifi');
  await flushPromises();
  expect(getSentReceipts()).toEqual(['first', 'renewal', 'renewal']);
});
