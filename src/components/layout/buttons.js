import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {RADIUS} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** `mode` is 'primary' (one per screen) or 'outlined'. */
export function Button({
  label,
  icon,
  mode = 'primary',
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}) {
  const {colors} = useAppTheme();
  const isPrimary = mode === 'primary';
  const contentColor = isDisabled
    ? 'secondaryText'
    : isPrimary
      ? 'onAction'
      : 'text';
  const modeStyle = isPrimary
    ? {backgroundColor: isDisabled ? colors.divider : colors.action}
    : {borderColor: colors.inputOutline, borderWidth: 1};
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, modeStyle, style]}
      {...props}>
      {isBusy && <ActivityIndicator size={18} color={colors[contentColor]} />}
      {icon && !isBusy && <AppIcon name={icon} color={contentColor} />}
      <AppText
        variant={isPrimary ? 'button' : 'strong'}
        color={contentColor}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TextButton({
  label,
  icon,
  color = 'accentText',
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.textButton, style]} {...props}>
      {icon && <AppIcon name={icon} color={color} />}
      <AppText variant="strong" color={color} style={styles.textButtonLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  color,
  isDisabled = false,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.iconButton, isDisabled && styles.disabled, style]}
      {...props}>
      <AppIcon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  label: {flexShrink: 1, textAlign: 'center'},
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
  },
  textButtonLabel: {flexShrink: 1},
  iconButton: {alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.35},
});
