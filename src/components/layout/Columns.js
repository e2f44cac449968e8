import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {SPACING} from '../../theme/tokens';

/** Children side by side, or stacked if `isStacked` or the screen is narrower than `minWidth` at the text size. */
export function Columns({minWidth, isStacked = false, weights = [], children}) {
  const isCompact = useIsCompact(minWidth) || isStacked;
  return (
    <View style={[styles.columns, !isCompact && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={!isCompact && {flex: weights[index] ?? 1}}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Children at opposite ends of a line, wrapping when they do not fit. */
export function SpacedRow({style, ...props}) {
  return <View style={[styles.spacedRow, style]} {...props} />;
}

export function Stack({style, ...props}) {
  return <View style={[styles.columns, style]} {...props} />;
}

const styles = StyleSheet.create({
  columns: {gap: SPACING.gap},
  row: {flexDirection: 'row'},
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
