import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {startBackgroundWork} from '../../store/backgroundWork';
import {useLoadStoredDataQuery} from '../../store/deviceApi';
import {Logo} from '../layout/Logo';
import {ScreenFrame} from '../layout/Screen';
import {ErrorState} from './states';

const NEWER_DATABASE_TEXT = {
  title: 'Update Pourbook',
  message:
    'Your records were saved by a newer version of Pourbook. They are untouched: update the app to open them.',
};

const OPEN_FAILURE_TEXT = {
  title: 'Couldn’t open your records',
  message:
    'Nothing has been changed or deleted. Check that your phone has free space, then try again. Don’t uninstall Pourbook, as that would remove them.',
};

/** Renders `children` once the database, the settings and the entitlement are loaded. */
export function StartupGate({children}) {
  const dispatch = useDispatch();
  const {isSuccess, isError, error, refetch} = useLoadStoredDataQuery();

  useEffect(
    () => (isSuccess ? dispatch(startBackgroundWork) : undefined),
    [isSuccess, dispatch],
  );

  if (isSuccess) {
    return children;
  }
  if (isError) {
    return (
      <ScreenFrame>
        <ErrorState
          {...(error.code === 'databaseTooNew'
            ? NEWER_DATABASE_TEXT
            : OPEN_FAILURE_TEXT)}
          onRetry={refetch}
        />
      </ScreenFrame>
    );
  }
  return (
    <View accessible aria-label="Opening Pourbook" style={styles.launch}>
      <Logo size={132} />
    </View>
  );
}

const styles = StyleSheet.create({
  launch: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
