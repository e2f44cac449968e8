import isoCurrencies from 'currency-codes/data';
import {getSearchKey} from './text';

// ISO 4217 also lists metals, accounting units and test codes, which nobody prices candles in.
const NON_CIRCULATING_CODE =
  /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

/** Returns `{id, name, searchKey}` for each currency, with `selectedCode` first. */
export function listCurrencies(selectedCode) {
  const currencies = isoCurrencies
    .filter(({code}) => !NON_CIRCULATING_CODE.test(code))
    .map(({code, currency, countries}) => ({
      id: code,
      name: currency,
      searchKey: getSearchKey([code, currency, ...countries].join(' ')),
    }));
  return [
    ...currencies.filter(currency => currency.id === selectedCode),
    ...currencies.filter(currency => currency.id !== selectedCode),
  ];
}
