import {useNavigation} from '@react-navigation/native';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {SnackbarHost} from '../feedback/SnackbarProvider';
import {AppText} from './AppText';
import {Button, IconButton} from './buttons';

/** Fills the window below the status bar. Android is edge-to-edge, so both platforms pad for the keyboard. */
export function ScreenFrame({children}) {
  const {colors} = useAppTheme();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors.background}]}>
      <View
        style={[
          styles.fill,
          {paddingTop: top, paddingLeft: left, paddingRight: right},
        ]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A tab's screen. `addAction` is the optional floating `{label, onPress}` button. */
export function TabScreen({title, actions, addAction, children}) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScreenFrame>
      <View style={styles.tabHeader}>
        <AppText role="heading" variant="title" style={styles.tabTitle}>
          {title}
        </AppText>
        {actions}
      </View>
      <View style={styles.fill}>
        {children}
        <View style={styles.overlay}>
          {addAction && !isKeyboardVisible ? (
            <Button icon="plus" style={styles.addButton} {...addAction} />
          ) : null}
          <SnackbarHost />
        </View>
      </View>
    </ScreenFrame>
  );
}

/** A screen above the tabs. `footer` is pinned above the keyboard and the home indicator. */
export function StackScreen({
  title,
  isModal = false,
  actions,
  footer,
  children,
}) {
  const navigation = useNavigation();
  const {colors} = useAppTheme();
  const {bottom} = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : bottom;
  return (
    <ScreenFrame>
      {navigation.canGoBack() && (
        <View style={styles.stackHeader}>
          <IconButton
            label={isModal ? 'Close' : 'Back'}
            icon={isModal ? 'close' : 'arrow-left'}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.fill}>
            {title ? (
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {title}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
      )}
      <View style={[styles.fill, !footer && {marginBottom: bottomInset}]}>
        {children}
        <View style={styles.overlay}>
          <SnackbarHost />
        </View>
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.divider,
              paddingBottom: Math.max(bottomInset, SPACING.gap),
            },
          ]}>
          {footer}
        </View>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  tabTitle: {flexGrow: 1},
  tabHeader: {
    flexWrap: 'wrap',
    alignContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: SPACING.edge,
    paddingRight: 6,
  },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 52,
    paddingHorizontal: 6,
  },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  addButton: {
    alignSelf: 'flex-end',
    minHeight: 56,
    margin: SPACING.edge,
    borderRadius: 16,
    boxShadow: '0 4px 12px rgba(20, 21, 31, 0.25)',
  },
  footer: {
    gap: 8,
    paddingHorizontal: SPACING.edge,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
  },
});
