import {useIsFocused} from '@react-navigation/native';
import {createContext, use, useCallback, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {MIN_TOUCH_SIZE, RADIUS} from '../../theme/tokens';

const DURATION_MS = 8000;

const ShowContext = createContext(null);
const SnackbarContext = createContext(null);

export function SnackbarProvider({children}) {
  const [snackbar, setSnackbar] = useState(null);
  const nextIdRef = useRef(0);
  const showSnackbar = useCallback((message, action) => {
    const id = nextIdRef.current++;
    const dismiss = () =>
      setSnackbar(current => (current?.id === id ? null : current));
    setSnackbar({id, message, action, dismiss});
  }, []);
  return (
    <ShowContext value={showSnackbar}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </ShowContext>
  );
}

/** Returns `showSnackbar(message, action)`, where `action` is an optional `{label, onPress}`. */
export function useSnackbar() {
  return use(ShowContext);
}

/** Each screen has a host, so the snackbar clears that screen's own buttons and bars. */
export function SnackbarHost() {
  const snackbar = use(SnackbarContext);
  const isFocused = useIsFocused();
  if (!snackbar || !isFocused) {
    return null;
  }
  return (
    <Snackbar
      key={snackbar.id}
      visible
      duration={DURATION_MS}
      action={
        snackbar.action && {...snackbar.action, contentStyle: styles.action}
      }
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      onDismiss={snackbar.dismiss}>
      {snackbar.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  action: {minHeight: MIN_TOUCH_SIZE},
  wrapper: {position: 'relative', paddingBottom: 0},
  snackbar: {
    marginHorizontal: 16,
    marginTop: 0,
    marginBottom: 12,
    borderRadius: RADIUS.input,
  },
});
