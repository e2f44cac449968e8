import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {FREE_RECORD_LIMITS} from '../constants/limits';
import {ROUTES} from '../constants/routes';
import {useOpenForResult} from '../navigation/screenResults';
import {useGetFreeTierIdsQuery} from '../store/recordsApi';
import {selectIsPaidTier} from '../store/sessionSlice';

export function useIsPaidTier() {
  return useSelector(selectIsPaidTier);
}

/** Returns `openPaywall(reason, onUnlocked)`. `onUnlocked` continues the action after a purchase. */
export function useOpenPaywall() {
  const openForResult = useOpenForResult();
  return useCallback(
    (reason, onUnlocked) => openForResult(ROUTES.paywall, {reason}, onUnlocked),
    [openForResult],
  );
}

/** The free tier's state for a `type` of 'material' or 'recipe'. */
export function useRecordLimit(type) {
  const isPaidTier = useIsPaidTier();
  const openPaywall = useOpenPaywall();
  const {data: freeTierIds} = useGetFreeTierIdsQuery(type);
  const isAtLimit =
    !isPaidTier && freeTierIds?.length === FREE_RECORD_LIMITS[type];
  return {
    isReadOnly: id => isAtLimit && !freeTierIds.includes(id),
    runIfUnderLimit: action =>
      isAtLimit ? openPaywall(`${type}Limit`, action) : action(),
  };
}
