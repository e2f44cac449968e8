export const LOCALES = {
  'en-US': {
    decimalSeparator: '.',
    groupingSeparator: ',',
    currency: 'USD',
    uses24HourClock: false,
  },
  'de-DE': {
    decimalSeparator: ',',
    groupingSeparator: '.',
    currency: 'EUR',
    uses24HourClock: true,
  },
  'en-IN': {
    decimalSeparator: '.',
    groupingSeparator: ',',
    currency: 'INR',
    uses24HourClock: false,
  },
};

export function createFakeLocale(state = {}) {
  return {
    state,
    getLocale() {
      const {languageTag = 'en-US'} = state;
      return {languageTag, ...LOCALES[languageTag]};
    },
  };
}
