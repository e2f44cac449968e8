import {
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';

function getLocale() {
  const {decimalSeparator, groupingSeparator} = getNumberFormatSettings();
  return {
    languageTag: getLocales()[0].languageTag,
    decimalSeparator,
    groupingSeparator,
    currency: getCurrencies()[0],
    uses24HourClock: uses24HourClock(),
  };
}

export function createLocale() {
  return {getLocale};
}
