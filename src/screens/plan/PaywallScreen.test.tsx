import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {BILLING_FAILURE_MESSAGE} from '../../../dev/fakes/fakeBilling';
import {acceptReceipts} from '../../../dev/testing/acceptReceipts';
import {buildSession, buildWorkspace, MEMBER_USER_ID} from '../../../dev/testing/builders';
import {pressControl} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {unavailableBilling} from '../../platform/native/unavailableBilling';
import {ConnectionError} from '../../services/api/errors';

async function renderPaywall({params = undefined, ...options} = {}) {
  const app = await renderApp({route: {name: 'Paywall', params}, ...options});
  acceptReceipts(app);
  return app;
}

test('preselects the yearly plan and shows its saving', async () => {
  await renderPaywall();
  expect(screen.getByRole('radio', {name: 'Yearly, $39.99 a year, Save 33%'})).toBeChecked();
});

test('states the renewal terms of the chosen plan', async () => {
  await renderPaywall();
  fireEvent.press(screen.getByRole('radio', {name: /^Monthly/}));
  expect(screen.getByText(/Renews automatically at \$4.99 a month/)).toBeVisible();
});

test('buys the chosen plan', async () => {
  const {services} = await renderPaywall();
  fireEvent.press(screen.getByRole('radio', {name: /^Monthly/}));
  await pressControl('Subscribe for $4.99 a month');
  expect(services.billing.purchasedPlanIds).toEqual(['pro_monthly']);
});

test('returns to the previous screen after a purchase', async () => {
  await renderPaywall();
  await pressControl(/^Subscribe/);
  expect(screen.getByRole('heading', {name: 'Dashboard'})).toBeVisible();
});

test('opens the next route after a purchase', async () => {
  await renderPaywall({params: {next: {name: 'PrinterForm'}}});
  await pressControl(/^Subscribe/);
  expect(screen.getByRole('heading', {name: 'Add printer'})).toBeVisible();
});

test('prompts for notifications after a purchase', async () => {
  const {services} = await renderPaywall();
  await pressControl(/^Subscribe/);
  expect(services.notifications.requestCount).toBe(1);
});

test('shows why a purchase failed', async () => {
  const {services} = await renderPaywall();
  services.billing.outcome = 'fail';
  await pressControl(/^Subscribe/);
  expect(screen.getByRole('alert')).toHaveTextContent(BILLING_FAILURE_MESSAGE);
});

test('offers no second purchase while the first is undelivered', async () => {
  const {api} = await renderPaywall();
  api.submitReceipt.mockRejectedValue(new ConnectionError());
  await pressControl(/^Subscribe/);
  expect(screen.getByText('Your purchase is safe')).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Subscribe/})).toBeNull();
});

test('loads the plans again after a failure', async () => {
  const services = createFakeServices();
  services.billing.calls.fail();
  await renderPaywall({services});
  services.billing.calls.resume();
  await pressControl('Try again');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('says that purchases are unavailable while no store is bound', async () => {
  await renderPaywall({services: createFakeServices({billing: unavailableBilling})});
  expect(screen.getByText(/Purchases aren't available/)).toBeVisible();
});

test('tells a member to ask the owner', async () => {
  await renderPaywall({session: buildSession({user_id: MEMBER_USER_ID})});
  expect(screen.getByText(/Only owner@example.com can buy it/)).toBeVisible();
});

test('shows the expiry of an active plan in place of an offer', async () => {
  const workspace = buildWorkspace({plan: 'pro', pro_expires_at: '2099-06-15T12:00:00.000Z'});
  await renderPaywall({records: {workspace}});
  expect(screen.getByText(/^Active until Jun 1\d, 2099/)).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test.each(['Terms', 'Privacy'])('links to the %s page', async name => {
  const {services} = await renderPaywall();
  await pressControl(name);
  expect(services.links.openedUrls).toEqual([expect.stringContaining(name.toLowerCase())]);
});
