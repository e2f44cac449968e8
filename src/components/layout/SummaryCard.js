import {StyleSheet, View} from 'react-native';
import {TEXT_VARIANTS} from '../../theme/tokens';
import {AppText, Caption} from './AppText';
import {Card} from './Card';
import {SpacedRow} from './Columns';

/** A headline figure, which shrinks once it is longer than `fullSizeLength`. */
export function FigureText({
  variant = 'figure',
  fullSizeLength,
  children,
  ...props
}) {
  const scale = Math.max(0.55, Math.min(1, fullSizeLength / children.length));
  const {fontSize, lineHeight} = TEXT_VARIANTS[variant];
  return (
    <AppText
      variant={variant}
      style={{fontSize: fontSize * scale, lineHeight: lineHeight * scale}}
      {...props}>
      {children}
    </AppText>
  );
}

export function SummaryCaption(props) {
  return <Caption color="onSummarySecondary" {...props} />;
}

export function SummaryFigure({label, value}) {
  return (
    <View accessible style={styles.aside}>
      <SummaryCaption>{label}</SummaryCaption>
      <FigureText color="onSummary" fullSizeLength={14}>
        {value}
      </FigureText>
    </View>
  );
}

/** The dark card with a screen's main figure. `aside` sits beside it and `children` below. */
export function SummaryCard({
  label,
  value,
  fullSizeLength = 11,
  aside,
  children,
}) {
  return (
    <Card color="summary" style={styles.card}>
      <SpacedRow style={styles.figures}>
        <View accessible style={styles.main}>
          <SummaryCaption>{label}</SummaryCaption>
          <FigureText
            variant="hero"
            color="action"
            fullSizeLength={fullSizeLength}>
            {value}
          </FigureText>
        </View>
        {aside}
      </SpacedRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6, padding: 18, borderRadius: 20},
  figures: {alignItems: 'flex-end'},
  main: {maxWidth: '100%'},
  aside: {
    alignItems: 'flex-end',
    marginLeft: 'auto',
    maxWidth: '100%',
    paddingBottom: 3,
  },
});
