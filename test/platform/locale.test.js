import {createLocale} from '../../src/platform/locale';

jest.mock('react-native-localize', () => ({
  getCurrencies: () => ['EUR', 'GBP'],
  getLocales: () => [{languageTag: 'de-DE'}, {languageTag: 'en-GB'}],
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
  uses24HourClock: () => true,
}));

test("returns the device's first locale and currency with its formats", () => {
  expect(createLocale().getLocale()).toEqual({
    languageTag: 'de-DE',
    decimalSeparator: ',',
    groupingSeparator: '.',
    currency: 'EUR',
    uses24HourClock: true,
  });
});
