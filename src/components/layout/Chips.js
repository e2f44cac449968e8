import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({
    value,
    label,
  }));
}

/** The chip is drawn 38 high inside its 44-point target. */
export function Chip({label, isSelected = false, style, ...props}) {
  const {colors} = useAppTheme();
  const chipColors = isSelected
    ? {backgroundColor: colors.action, borderColor: colors.action}
    : {backgroundColor: colors.surface, borderColor: colors.divider};
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <View style={[styles.chip, chipColors]}>
        <AppText
          variant={isSelected ? 'strong' : 'medium'}
          color={isSelected ? 'onAction' : 'text'}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipWrap({style, ...props}) {
  return <View style={[styles.wrap, style]} {...props} />;
}

/** A single choice among `options` of `{value, label}`. */
export function ChipGroup({label, options, value, onChange, chipStyle, style}) {
  return (
    <ChipWrap role="radiogroup" aria-label={label} style={style}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          style={chipStyle}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipWrap>
  );
}

/** A ChipGroup on one line that scrolls from edge to edge. */
export function FilterChips(props) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}>
      <ChipGroup {...props} style={styles.line} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', paddingVertical: 3, maxWidth: '100%'},
  chip: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1,
  },
  label: {fontSize: 14, textAlign: 'center'},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2},
  scroller: {flexGrow: 0, flexShrink: 0},
  line: {flexWrap: 'nowrap', paddingHorizontal: SPACING.edge, paddingBottom: 4},
});
