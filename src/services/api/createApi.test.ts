import axios from 'axios';
import {createApi} from './createApi';
import {ApiError, ConnectionError} from './errors';

const WRITE = {method: 'DELETE', url: '/printers/1', idempotencyKey: 'key'};
const UNAUTHORIZED = {status: 401, data: {code: 'session_expired', message: 'Sign in again.'}};

function createClient(response) {
  const adapter = jest.fn(async config => ({headers: {}, config, ...response}));
  axios.defaults.adapter = adapter;
  const options = {
    serverUrl: 'https://api.example.com',
    getToken: jest.fn(() => 'token'),
    onUnauthorized: jest.fn(),
  };
  const api = createApi(options);
  return {...options, adapter, sendWrite: () => api.sendWrite(WRITE, new AbortController().signal)};
}

test('sends the token and the idempotency key as headers', async () => {
  const {adapter, sendWrite} = createClient({status: 200, data: {revision: 2}});
  await sendWrite();
  expect(adapter.mock.calls[0][0].headers).toMatchObject({
    Authorization: 'Bearer token',
    'Idempotency-Key': 'key',
  });
});

test("rejects with the API's code, message and field", async () => {
  const data = {code: 'validation_failed', message: 'Enter a name.', field: 'name'};
  await expect(createClient({status: 422, data}).sendWrite()).rejects.toMatchObject(data);
});

test.each([
  [200, '<html>Sign in to Wi-Fi</html>'],
  [200, {success: true}],
  [204, ''],
  [401, 'Proxy authentication required'],
  [403, {error: 'Blocked'}],
  [502, null],
])('status %d with body %j is a ConnectionError', async (status, data) => {
  await expect(createClient({status, data}).sendWrite()).rejects.toThrow(ConnectionError);
});

test('reports a 401 of the current token', async () => {
  const {sendWrite, onUnauthorized} = createClient(UNAUTHORIZED);
  await expect(sendWrite()).rejects.toThrow(ApiError);
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('does not report a 401 of a previous token', async () => {
  const {sendWrite, getToken, onUnauthorized} = createClient(UNAUTHORIZED);
  getToken.mockReturnValueOnce('previous token');
  await expect(sendWrite()).rejects.toThrow(ApiError);
  expect(onUnauthorized).not.toHaveBeenCalled();
});
