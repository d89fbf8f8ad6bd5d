import type {ComponentType} from 'react';
import type {Billing} from './billingTypes';
import type {PrinterDiscovery, PrinterReader} from './printerTypes';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Keychain on iOS, Keystore on Android. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AesGcmParameters {
  name: 'AES-GCM';
  iv: Uint8Array<ArrayBuffer>;
}

/** The part of the Web Crypto API that cache encryption uses. */
export interface WebCrypto {
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): unknown;
  subtle: {
    importKey(
      format: 'raw',
      keyBytes: Uint8Array<ArrayBuffer>,
      algorithm: {name: 'AES-GCM'},
      isExtractable: false,
      usages: ('encrypt' | 'decrypt')[],
    ): Promise<object>;
    encrypt(
      parameters: AesGcmParameters,
      key: object,
      data: Uint8Array<ArrayBuffer>,
    ): Promise<ArrayBuffer>;
    decrypt(
      parameters: AesGcmParameters,
      key: object,
      data: Uint8Array<ArrayBuffer>,
    ): Promise<ArrayBuffer>;
  };
}

export interface Clipboard {
  setText(text: string): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** Deep link that a tap opens, such as `tonerly://printers/<id>`. */
  url: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** The `url` of the notification whose tap started the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToPresses(listener: (url: string) => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export interface NetworkStatus {
  isConnected: boolean;
  isWifi: boolean;
}

export interface Network {
  getStatus(): Promise<NetworkStatus>;
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface BackgroundTasks {
  /** Asks the system to run `task` periodically, at times that the system chooses. */
  scheduleTask(task: () => Promise<void>): Promise<void>;
  cancelTask(): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not state it. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

/** Each method resolves, rather than rejects, when the user dismisses the system sheet. */
export interface Files {
  pickCsvFile(): Promise<PickedFile | null>;
  shareCsvFile(fileName: string, text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** ISO 4217 code. */
  currency: string;
}

export interface SystemAppearance {
  /** Sets the scheme of the system's own views in the app, such as dialogs and share sheets. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

/** The picker is open while it is mounted. Dates are `YYYY-MM-DD` in the device's time zone. */
export interface DatePickerProps {
  value: string;
  maximumDate: string;
  isDark: boolean;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** Everything that the app takes from the phone. An entry point supplies it. */
export interface PlatformServices {
  /** Base URL of the API, without a trailing slash. */
  serverUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  crypto: WebCrypto;
  clipboard: Clipboard;
  notifications: Notifications;
  network: Network;
  lifecycle: AppLifecycle;
  backgroundTasks: BackgroundTasks;
  printerReader: PrinterReader;
  printerDiscovery: PrinterDiscovery;
  billing: Billing;
  files: Files;
  links: Links;
  locale: DeviceLocale;
  appearance: SystemAppearance;
  DatePicker: ComponentType<DatePickerProps>;
}
