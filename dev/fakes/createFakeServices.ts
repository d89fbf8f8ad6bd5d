import type {PlatformServices, WebCrypto} from '../../src/platform/types';
import {createFakeBackgroundTasks, type FakeBackgroundTasks} from './fakeBackgroundTasks';
import {createFakeBilling, type FakeBilling} from './fakeBilling';
import {createFakeClipboard, type FakeClipboard} from './fakeClipboard';
import {createFakeDatePicker, type FakeDatePicker} from './fakeDatePicker';
import {createFakeFiles, type FakeFiles} from './fakeFiles';
import {createFakeLifecycle, type FakeLifecycle} from './fakeLifecycle';
import {createFakeLinks, type FakeLinks} from './fakeLinks';
import {createFakeNetwork, type FakeNetwork} from './fakeNetwork';
import {createFakeNotifications, type FakeNotifications} from './fakeNotifications';
import {createFakePrinterDiscovery, type FakePrinterDiscovery} from './fakePrinterDiscovery';
import {createFakePrinterReader, type FakePrinterReader} from './fakePrinterReader';
import {
  createFakeSecureStorage,
  createFakeStorage,
  type FakeSecureStorage,
  type FakeStorage,
} from './fakeStorage';

/** A loopback port that nothing listens on, so requests fail unless a test sets `serverUrl`. */
const UNREACHABLE_SERVER_URL = 'http://127.0.0.1:1';

export interface FakeServices extends PlatformServices {
  storage: FakeStorage;
  secureStorage: FakeSecureStorage;
  clipboard: FakeClipboard;
  notifications: FakeNotifications;
  network: FakeNetwork;
  lifecycle: FakeLifecycle;
  backgroundTasks: FakeBackgroundTasks;
  printerReader: FakePrinterReader;
  printerDiscovery: FakePrinterDiscovery;
  billing: FakeBilling;
  files: FakeFiles;
  links: FakeLinks;
  datePicker: FakeDatePicker;
}

/** In-memory services. Pass another instance's `storage` and `secureStorage` to restart an app. */
export function createFakeServices(): FakeServices;
export function createFakeServices<Overrides extends Partial<PlatformServices>>(
  overrides: Overrides,
): Omit<FakeServices, keyof Overrides> & Overrides & PlatformServices;
export function createFakeServices(overrides: Partial<PlatformServices> = {}): PlatformServices {
  const datePicker = createFakeDatePicker();
  const fakes: FakeServices = {
    serverUrl: UNREACHABLE_SERVER_URL,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    crypto: globalThis.crypto as WebCrypto,
    clipboard: createFakeClipboard(),
    notifications: createFakeNotifications(),
    network: createFakeNetwork(),
    lifecycle: createFakeLifecycle(),
    backgroundTasks: createFakeBackgroundTasks(),
    printerReader: createFakePrinterReader(),
    printerDiscovery: createFakePrinterDiscovery(),
    billing: createFakeBilling(),
    files: createFakeFiles(),
    links: createFakeLinks(),
    locale: {languageTag: 'en-US', currency: 'USD'},
    appearance: {setColorScheme: () => undefined},
    datePicker,
    DatePicker: datePicker.Component,
  };
  return {...fakes, ...overrides};
}
