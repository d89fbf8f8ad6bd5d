import {act, screen} from '@testing-library/react-native';
import {buildSession} from '../../../dev/testing/builders';
import {fillField, pressControl} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {ApiError, ConnectionError} from '../../services/api/errors';

async function renderCodeStep() {
  const app = await renderApp({session: null});
  await fillField('E-mail', ' Owner@Example.com ');
  await pressControl('Send code');
  return app;
}

function createCodeError(code: 'code_invalid' | 'code_expired') {
  return new ApiError(422, {code, message: `Message for ${code}`, field: 'code'});
}

afterEach(() => jest.restoreAllMocks());

test('requests a code for the trimmed, lower-case address', async () => {
  const {api} = await renderCodeStep();
  expect(api.requestCode.mock.calls).toEqual([['owner@example.com']]);
});

test('an invalid address shows an error and sends nothing', async () => {
  const {api} = await renderApp({session: null});
  await fillField('E-mail', 'owner@');
  await pressControl('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  expect(api.requestCode).not.toHaveBeenCalled();
});

test('an unreachable server shows an error and keeps the address', async () => {
  const {api} = await renderApp({session: null});
  api.requestCode.mockRejectedValue(new ConnectionError());
  await fillField('E-mail', 'owner@example.com');
  await pressControl('Send code');
  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByDisplayValue('owner@example.com')).toBeOnTheScreen();
});

test.each(['123456', '123 456'])('the complete code "%s" signs in without a tap', async code => {
  const {api} = await renderCodeStep();
  await fillField('Six-digit code', code);
  expect(await screen.findByText('No printers yet')).toBeOnTheScreen();
  expect(api.verifyCode).toHaveBeenCalledWith(expect.objectContaining({code: '123456'}));
});

test('an incomplete code uses no attempt', async () => {
  const {api} = await renderCodeStep();
  await fillField('Six-digit code', '12345');
  await pressControl('Sign in');
  expect(screen.getByRole('alert')).toHaveTextContent(/six digits/);
  expect(api.verifyCode).not.toHaveBeenCalled();
});

test("a wrong code shows the server's message", async () => {
  const {api} = await renderCodeStep();
  api.verifyCode.mockRejectedValue(createCodeError('code_invalid'));
  await fillField('Six-digit code', '123456');
  expect(await screen.findByRole('alert')).toHaveTextContent('Message for code_invalid');
});

test('an expired code allows a new one at once', async () => {
  const {api} = await renderCodeStep();
  api.verifyCode.mockRejectedValue(createCodeError('code_expired'));
  await fillField('Six-digit code', '123456');
  await pressControl('Send a new code');
  expect(api.requestCode).toHaveBeenCalledTimes(2);
});

test('resending becomes available after 30 seconds', async () => {
  await renderCodeStep();
  expect(screen.getByRole('button', {name: /^New code in/})).toBeDisabled();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  expect(
    await screen.findByRole('button', {name: 'Send a new code'}, {timeout: 5000}),
  ).toBeEnabled();
});

test('changing the address starts from the previous one', async () => {
  await renderCodeStep();
  await pressControl('Change e-mail');
  expect(screen.getByDisplayValue('owner@example.com')).toBeOnTheScreen();
});

test('an invited user is told whose workspace they joined', async () => {
  const {api} = await renderCodeStep();
  api.verifyCode.mockResolvedValue(buildSession({joined_owner_email: 'lead@example.com'}));
  await fillField('Six-digit code', '123456');
  expect(await screen.findByText(/This is lead@example.com's workspace/)).toBeOnTheScreen();
});

test('says why the user was signed out', async () => {
  const {runtime} = await renderApp();
  await act(() => runtime.sync.endSession('membership_ended'));
  expect(screen.getByText(/no longer a member/)).toBeOnTheScreen();
});

test.each([
  ['Privacy', 'privacy'],
  ['Terms', 'terms'],
])("%s opens the server's page", async (label, pageName) => {
  const {services} = await renderApp({session: null});
  await pressControl(label);
  expect(services.links.openedUrls).toEqual([`${services.serverUrl}/legal/${pageName}.html`]);
});
