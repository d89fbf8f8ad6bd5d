import type {Entitlement} from '../../src/platform/billingTypes';
import type {LocalNetworkAccess} from '../../src/platform/printerTypes';
import type {NotificationPermission} from '../../src/platform/types';
import type {BillingOutcome} from '../fakes/fakeBilling';
import type {Connection} from '../fakes/fakeNetwork';

export const SETTINGS_STORAGE_KEY = 'tonerly-preview';

/** The state of the simulated phone that survives a reload. */
export interface PreviewSettings {
  connection: Connection;
  notificationPermission: NotificationPermission;
  notificationPromptAnswer: 'granted' | 'denied';
  localNetworkAccess: LocalNetworkAccess;
  billingOutcome: BillingOutcome;
  entitlement: Entitlement | null;
  /** The URL of the notification whose tap started the app. */
  initialNotificationUrl: string | null;
  currency: string;
  /** Reserves room for a status bar and a home indicator. */
  hasInsets: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  connection: 'wifi',
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  localNetworkAccess: 'granted',
  billingOutcome: 'succeed',
  entitlement: null,
  initialNotificationUrl: null,
  currency: 'USD',
  hasInsets: false,
};

export function readSettings(): PreviewSettings {
  return {...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}')};
}

export function writeSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify({...readSettings(), ...changes}));
}

/** Makes a control of a fake read and write the named setting. */
export function bindToSetting<Fake>(
  fake: Fake,
  property: keyof Fake,
  settingName: keyof PreviewSettings,
): void {
  Object.defineProperty(fake, property, {
    get: () => readSettings()[settingName],
    set: value => writeSettings({[settingName]: value}),
  });
}
