import {parseReleaseServerUrl} from './releaseServerUrl';

it.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://example.com:8443/tonerly/', 'https://example.com:8443/tonerly'],
])('accepts %s', (serverUrl, expected) => {
  expect(parseReleaseServerUrl(serverUrl)).toBe(expected);
});

it.each([
  undefined,
  '',
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://user:password@example.com',
  'https://example.com/?team=1',
])('rejects %p and names the setting', serverUrl => {
  expect(() => parseReleaseServerUrl(serverUrl)).toThrow('"serverUrl" in app.json');
});
