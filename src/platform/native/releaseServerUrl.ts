const HTTPS_BASE_URL = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Validates `serverUrl` of app.json and returns it without a trailing slash. */
export function parseReleaseServerUrl(serverUrl: unknown): string {
  if (typeof serverUrl !== 'string' || !HTTPS_BASE_URL.test(serverUrl)) {
    throw new Error(
      `"serverUrl" in app.json must be an https:// URL without credentials, query or fragment, but is ${JSON.stringify(serverUrl)}. See docs/phone.md.`,
    );
  }
  return serverUrl.replace(/\/+$/, '');
}
