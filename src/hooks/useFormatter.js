import {createSelector} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {createFormatter} from '../domain/formatter';
import {
  selectCurrency,
  selectLocale,
  selectToday,
  selectWeightUnit,
} from '../store/sessionSlice';

const selectFormatter = createSelector(
  [
    selectLocale,
    (state, currency) => currency ?? selectCurrency(state),
    selectWeightUnit,
    selectToday,
  ],
  (locale, currency, weightUnit, today) =>
    createFormatter({locale, currency, weightUnit, today}),
);

/** `currency` overrides the setting, for a batch that was saved in another one. */
export function useFormatter(currency) {
  return useSelector(state => selectFormatter(state, currency));
}

/** Fixed at mount, so that a weight unit arriving by sync cannot reinterpret typed text. */
export function useFormFormatter(currency) {
  const [formatter] = useState(useFormatter(currency));
  return formatter;
}
