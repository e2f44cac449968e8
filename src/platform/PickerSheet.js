import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../components/layout/AppText';
import {useAppTheme} from '../theme/useAppTheme';

function HeaderButton({label, variant, onPress}) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <AppText variant={variant} color="accentText">
        {label}
      </AppText>
    </Pressable>
  );
}

/** A bottom sheet with Cancel and Done around an inline iOS control. */
export function PickerSheet({title, onCancel, onDone, children}) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View
        style={[
          styles.backdrop,
          {backgroundColor: colors.backdrop, paddingTop: insets.top},
        ]}>
        <Pressable
          testID="picker-sheet-backdrop"
          accessible={false}
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onCancel}
          style={[
            styles.sheet,
            {backgroundColor: colors.surface, paddingBottom: insets.bottom},
          ]}>
          <View style={[styles.header, {borderColor: colors.divider}]}>
            <HeaderButton label="Cancel" variant="body" onPress={onCancel} />
            <AppText
              variant="strong"
              accessibilityRole="header"
              style={styles.title}>
              {title}
            </AppText>
            <HeaderButton label="Done" variant="strong" onPress={onDone} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, justifyContent: 'flex-end'},
  sheet: {flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: {flex: 1, textAlign: 'center'},
  button: {
    minWidth: 88,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
  pressed: {opacity: 0.5},
  content: {alignItems: 'center', paddingVertical: 8},
});
