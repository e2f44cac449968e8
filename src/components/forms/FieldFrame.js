import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {RADIUS, TEXT_VARIANTS} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from '../layout/AppIcon';
import {AppText, Caption} from '../layout/AppText';

/** The outlined box of a field, with its label on the top edge. */
export function FieldFrame({
  label,
  isFocused = false,
  hasError = false,
  isDisabled = false,
  children,
}) {
  const {colors} = useAppTheme();
  const {fontScale} = useWindowDimensions();
  const labelOverlap =
    (TEXT_VARIANTS.small.lineHeight * Math.min(fontScale, 2)) / 2;
  const activeColor = hasError ? 'redText' : isFocused ? 'accentText' : null;
  const fillColor = isDisabled ? colors.background : colors.surface;
  return (
    <View>
      <View aria-hidden style={[styles.label, {marginBottom: -labelOverlap}]}>
        <View
          style={[
            styles.labelMask,
            {height: labelOverlap, backgroundColor: fillColor},
          ]}
        />
        <AppText variant="small" color={activeColor ?? 'secondaryText'}>
          {label}
        </AppText>
      </View>
      <View
        style={[
          styles.box,
          {
            backgroundColor: fillColor,
            borderColor: colors[activeColor ?? 'inputOutline'],
          },
          activeColor && styles.activeBox,
        ]}>
        {children}
      </View>
    </View>
  );
}

/** Displays the value of a field that is selected instead of typed. */
export function SelectionBox({
  text,
  placeholder,
  icon = 'menu-down',
  ...frameProps
}) {
  return (
    <FieldFrame {...frameProps}>
      <AppText
        variant="input"
        color={text ? 'text' : 'secondaryText'}
        style={styles.choiceText}>
        {text ?? placeholder}
      </AppText>
      {!frameProps.isDisabled && (
        <AppIcon name={icon} color="secondaryText" size={20} />
      )}
    </FieldFrame>
  );
}

export function FieldMessage({error, hint}) {
  if (error) {
    return (
      <Caption
        role="alert"
        aria-live="polite"
        color="redText"
        style={styles.message}>
        {error}
      </Caption>
    );
  }
  return hint ? <Caption style={styles.message}>{hint}</Caption> : null;
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '88%',
    marginLeft: 10,
    paddingHorizontal: 4,
    pointerEvents: 'none',
  },
  labelMask: {position: 'absolute', left: 0, right: 0, bottom: 0},
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 13,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  activeBox: {borderWidth: 2, paddingHorizontal: 12, paddingVertical: 0},
  choiceText: {flex: 1, paddingVertical: 12},
  message: {marginTop: 4, paddingHorizontal: 4},
});
