import {expect, type Browser, type BrowserContextOptions, type Page} from '@playwright/test';
import {requestCode, type SignInTarget} from '../../dev/api/accounts';
import type {Connection} from '../../dev/fakes/fakeNetwork';
import type {BrowserServices} from '../../dev/preview/phone/createBrowserServices';
import type {} from '../../dev/preview/phone/runApp';
import {SETTINGS_STORAGE_KEY, type PreviewSettings} from '../../dev/preview/previewSettings';

export const PHONE_VIEWPORTS = {
  regular: {width: 390, height: 844},
  small: {width: 320, height: 568},
};

const APP_START_TIMEOUT_MS = 60_000;

/** Chromium logs every refused or failed request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export interface PhoneOptions extends Partial<PreviewSettings> {
  /** Signs this account in, and waits for its first sync. Without it the phone is signed out. */
  account?: {email: string};
  /** Playwright's options, such as `timezoneId`, `locale` or `colorScheme`. */
  context?: BrowserContextOptions;
}

/** One installation of the app, in a browser context of its own. */
export interface Phone {
  page: Page;
  /** Console errors and uncaught exceptions. A test fails if any remain when it ends. */
  errors: string[];
  /** Runs `callback` in the page, on the fakes. It can use no variable but its `argument`. */
  withServices<Result, Argument = undefined>(
    callback: (services: BrowserServices, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result>;
  setConnection(connection: Connection): Promise<void>;
  /** Signs in through the app's store, without the sign-in screen. */
  signIn(email: string): Promise<void>;
  /** Reloads the page, which keeps only what the app has stored. */
  restart(): Promise<void>;
  /** Opens a deep link, such as `tonerly://reorder`. */
  openLink(url: string): Promise<void>;
  readClipboard(): Promise<string>;
  /** Answers the file picker that `openPicker` opens. */
  pickFile(name: string, content: string | Buffer, openPicker: () => Promise<void>): Promise<void>;
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

function createPhone(page: Page, target: SignInTarget): Phone & {waitForApp(): Promise<void>} {
  const errors = collectErrors(page);

  async function waitForApp(): Promise<void> {
    await expect
      .poll(async () => errors.length > 0 || page.evaluate(() => Boolean(window.tonerly)), {
        intervals: [100],
        timeout: APP_START_TIMEOUT_MS,
      })
      .toBe(true);
    expect(errors, 'errors while the app started').toEqual([]);
  }

  const withServices: Phone['withServices'] = async (callback, argument) => {
    const services = await page.evaluateHandle(() => window.tonerly!.services);
    return services.evaluate(callback as never, argument);
  };

  return {
    page,
    errors,
    waitForApp,
    withServices,
    setConnection: connection =>
      withServices(({network}, value) => network.setConnection(value), connection),
    async signIn(email) {
      const code = await requestCode(target, email);
      await page.evaluate(request => window.tonerly!.signIn(request), {email, code});
    },
    async restart() {
      await page.reload();
      await waitForApp();
    },
    openLink: url =>
      withServices(({notifications}, value) => notifications.pressNotification(value), url),
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    async pickFile(name, content, openPicker) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
    },
  };
}

export async function launchPhone(
  browser: Browser,
  previewUrl: string,
  target: SignInTarget,
  {account, context: contextOptions, ...settings}: PhoneOptions = {},
): Promise<Phone> {
  const storedSettings = JSON.stringify({hasInsets: true, ...settings});
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORTS.regular,
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [
        {origin: previewUrl, localStorage: [{name: SETTINGS_STORAGE_KEY, value: storedSettings}]},
      ],
    },
    ...contextOptions,
  });
  const phone = createPhone(await context.newPage(), target);
  await phone.page.goto(previewUrl);
  await phone.waitForApp();
  if (account) {
    await phone.signIn(account.email);
  }
  return phone;
}
