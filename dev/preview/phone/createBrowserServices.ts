import type {SecureStorage} from '../../../src/platform/types';
import {createFakeServices, type FakeServices} from '../../fakes/createFakeServices';
import {createFakePrinterReader} from '../../fakes/fakePrinterReader';
import {toSecureStorage, withGates, type GatedStorage} from '../../fakes/fakeStorage';
import {bindToSetting, readSettings} from '../previewSettings';
import {API_PATH, DISCOVERY_PATH} from '../routes';
import {BrowserDatePicker} from './BrowserDatePicker';
import {createBrowserFiles} from './browserFiles';
import {createBrowserNetwork} from './browserNetwork';
import {createIndexedDbStorage} from './indexedDbStorage';
import {createRemotePrinterReader} from './remotePrinterReader';

export interface BrowserServices extends Omit<
  FakeServices,
  'storage' | 'secureStorage' | 'datePicker'
> {
  storage: GatedStorage;
  secureStorage: SecureStorage;
}

/** The in-memory fakes, with the browser's own implementation wherever it has one. */
export async function createBrowserServices(): Promise<BrowserServices> {
  const services = createFakeServices({
    serverUrl: `${location.origin}${API_PATH}`,
    storage: withGates(createIndexedDbStorage('storage')),
    secureStorage: toSecureStorage(createIndexedDbStorage('secure-storage')),
    network: createBrowserNetwork(),
    printerReader: createFakePrinterReader(createRemotePrinterReader().readPrinter),
    files: createBrowserFiles(),
    locale: {languageTag: navigator.language, currency: readSettings().currency},
    DatePicker: BrowserDatePicker,
  });
  const {billing, clipboard, lifecycle, links, notifications, printerDiscovery} = services;

  bindToSetting(notifications, 'permission', 'notificationPermission');
  bindToSetting(notifications, 'promptAnswer', 'notificationPromptAnswer');
  bindToSetting(notifications, 'initialUrl', 'initialNotificationUrl');
  bindToSetting(printerDiscovery, 'access', 'localNetworkAccess');
  bindToSetting(billing, 'outcome', 'billingOutcome');
  bindToSetting(billing, 'entitlement', 'entitlement');

  clipboard.setText = async text => {
    await navigator.clipboard.writeText(text);
    clipboard.text = text;
  };
  links.openUrl = async url => {
    links.openedUrls.push(url);
    window.open(url, '_blank', 'noopener');
  };
  document.addEventListener('visibilitychange', () => lifecycle.setForeground(!document.hidden));
  printerDiscovery.printers = await (await fetch(DISCOVERY_PATH)).json();
  return services;
}
