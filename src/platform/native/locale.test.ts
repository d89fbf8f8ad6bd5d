import {getCurrencies, getLocales} from 'react-native-localize';
import {getDeviceLocale} from './locale';

jest.mock('react-native-localize', () => ({getCurrencies: jest.fn(), getLocales: jest.fn()}));

it("returns the user's first language and currency", () => {
  getLocales.mockReturnValue([{languageTag: 'de-CH'}, {languageTag: 'en-GB'}]);
  getCurrencies.mockReturnValue(['CHF', 'GBP']);

  expect(getDeviceLocale()).toEqual({languageTag: 'de-CH', currency: 'CHF'});
});

it('has defaults for a device that reports neither', () => {
  getLocales.mockReturnValue([]);
  getCurrencies.mockReturnValue([]);

  expect(getDeviceLocale()).toEqual({languageTag: 'en-US', currency: 'USD'});
});
