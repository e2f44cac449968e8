import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';

export function Card({color = 'surface', style, ...props}) {
  const {colors} = useAppTheme();
  return (
    <View
      style={[
        styles.card,
        styles.padded,
        {backgroundColor: colors[color]},
        style,
      ]}
      {...props}
    />
  );
}

export function Divider() {
  const {colors} = useAppTheme();
  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
}

/** A card of rows with a divider between each two. */
export function RowCard({children}) {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.surface}]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list, drawn as its part of a RowCard. */
export function RowCardSegment({index, rowCount, children}) {
  const {colors} = useAppTheme();
  return (
    <View
      style={[
        styles.segment,
        {backgroundColor: colors.surface},
        index === 0 && styles.firstSegment,
        index === rowCount - 1 && styles.lastSegment,
      ]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, overflow: 'hidden'},
  padded: {padding: SPACING.edge},
  divider: {height: 1, marginHorizontal: SPACING.edge},
  segment: {overflow: 'hidden'},
  firstSegment: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
