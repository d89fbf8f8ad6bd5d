import {getCurrencies, getLocales} from 'react-native-localize';
import type {DeviceLocale} from '../types';

/** The library orders both lists by the user's preference. */
export function getDeviceLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    currency: getCurrencies()[0] ?? 'USD',
  };
}
