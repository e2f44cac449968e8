import {StyleSheet, View} from 'react-native';
import {ActivityIndicator, Modal, Portal} from 'react-native-paper';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppText} from '../layout/AppText';

/** Mounted while open. Without `onDismiss`, neither the backdrop nor Android's back button closes it. */
export function AppDialog({onDismiss, children}) {
  const {colors} = useAppTheme();
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        contentContainerStyle={[
          styles.dialog,
          {backgroundColor: colors.surface},
        ]}
        onDismiss={onDismiss}>
        {children}
      </Modal>
    </Portal>
  );
}

/** Shown while `label` is set. */
export function ProgressDialog({label}) {
  if (!label) {
    return null;
  }
  return (
    <AppDialog>
      <View style={styles.progress}>
        <ActivityIndicator aria-label={label} />
        <AppText aria-live="polite" style={styles.progressLabel}>
          {label}
        </AppText>
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '85%',
    marginHorizontal: 24,
    padding: 24,
    borderRadius: 24,
  },
  progress: {flexDirection: 'row', alignItems: 'center', gap: 16},
  progressLabel: {flex: 1},
});
