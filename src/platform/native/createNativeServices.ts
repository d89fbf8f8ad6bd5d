import {Platform} from 'react-native';
import {createPrinterReader} from '../../services/printer/createPrinterReader';
import type {PlatformServices} from '../types';
import {nativeAppearance} from './appearance';
import {nativeBackgroundTasks} from './backgroundTasks';
import {nativeClipboard} from './clipboard';
import {nativeCrypto} from './crypto';
import {AndroidDatePicker, IosDatePicker} from './DatePicker';
import {nativeFiles} from './files';
import {nativeLifecycle} from './lifecycle';
import {nativeLinks} from './links';
import {getDeviceLocale} from './locale';
import {createNativeNetwork} from './network';
import {createNativeNotifications} from './notifications';
import {nativePrinterDiscovery} from './printerDiscovery';
import {nativeSecureStorage} from './secureStorage';
import {nativeSockets} from './sockets';
import {createNativeStorage} from './storage';
import {unavailableBilling} from './unavailableBilling';

/** Call once, while the bundle loads: it registers the notification handlers. */
export function createNativeServices(serverUrl: string): PlatformServices {
  return {
    serverUrl,
    storage: createNativeStorage('tonerly'),
    secureStorage: nativeSecureStorage,
    crypto: nativeCrypto,
    clipboard: nativeClipboard,
    notifications: createNativeNotifications(createNativeStorage('device')),
    network: createNativeNetwork(),
    lifecycle: nativeLifecycle,
    backgroundTasks: nativeBackgroundTasks,
    printerReader: createPrinterReader(nativeSockets),
    printerDiscovery: nativePrinterDiscovery,
    billing: unavailableBilling,
    files: nativeFiles,
    links: nativeLinks,
    locale: getDeviceLocale(),
    appearance: nativeAppearance,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
