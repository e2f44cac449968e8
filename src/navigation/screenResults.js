import {useNavigation, useRoute} from '@react-navigation/native';
import {createContext, use, useCallback, useEffect, useState} from 'react';
import {v4 as createUuid} from 'uuid';

// Route params must be serializable, so a screen that returns a result (a picker,
// the paywall) receives a requestId, and its callback is kept here.
const CallbacksContext = createContext(null);

export function ScreenResultProvider({children}) {
  const [callbacks] = useState(() => new Map());
  return <CallbacksContext value={callbacks}>{children}</CallbacksContext>;
}

/** Returns `openForResult(routeName, params, onResult)`. Leaving without a result calls nothing. */
export function useOpenForResult() {
  const navigation = useNavigation();
  const callbacks = use(CallbacksContext);
  return useCallback(
    (routeName, params, onResult) => {
      const requestId = createUuid();
      callbacks.set(requestId, onResult);
      navigation.navigate(routeName, {...params, requestId});
    },
    [navigation, callbacks],
  );
}

/** Returns a function that closes this screen and passes its argument to the opener, if any. */
export function useCloseWithResult() {
  const navigation = useNavigation();
  const callbacks = use(CallbacksContext);
  const requestId = useRoute().params?.requestId;
  useEffect(() => () => callbacks.delete(requestId), [callbacks, requestId]);
  return useCallback(
    result => {
      // A second tap, or an answer that arrives after the screen closed, does nothing.
      if (navigation.isFocused()) {
        navigation.goBack();
        callbacks.get(requestId)?.(result);
      }
    },
    [navigation, callbacks, requestId],
  );
}
