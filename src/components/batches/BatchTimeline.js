import {StyleSheet, View} from 'react-native';
import {getDisplayStatus} from '../../domain/batchStatus';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useAppTheme} from '../../theme/useAppTheme';
import {AppIcon} from '../layout/AppIcon';
import {AppText, Caption} from '../layout/AppText';
import {Card} from '../layout/Card';

const STEP_STYLES = {
  done: {name: 'check-circle', color: 'greenText'},
  current: {name: 'record-circle', color: 'accentText'},
  upcoming: {name: 'circle-outline', color: 'inputOutline'},
};

function listSteps(batch, today) {
  const status = getDisplayStatus(batch, today);
  const hasCured = batch.cureDate <= today;
  const getState = (isDone, isCurrent) =>
    isDone ? 'done' : isCurrent ? 'current' : 'upcoming';
  return [
    {label: 'Poured', date: batch.pourDate, state: 'done'},
    {
      label: hasCured ? 'Cured' : 'Curing',
      date: batch.cureDate,
      state: getState(hasCured, status !== 'complete'),
    },
    {
      label: 'Testing',
      date: batch.firstTestDate,
      state: getState(status === 'complete', status === 'testing'),
    },
    {label: 'Complete', state: getState(status === 'complete', false)},
  ];
}

export function BatchTimeline({batch, today, formatter}) {
  const {colors} = useAppTheme();
  const isCompact = useIsCompact();
  return (
    <Card style={isCompact ? styles.verticalCard : styles.card}>
      {!isCompact && (
        <View style={[styles.line, {backgroundColor: colors.divider}]} />
      )}
      {listSteps(batch, today).map(({label, date, state}) => (
        <View
          key={label}
          accessible
          role="listitem"
          aria-label={[label, date && formatter.formatDate(date), state]
            .filter(Boolean)
            .join(', ')}
          style={isCompact ? styles.verticalStep : styles.step}>
          <View style={{backgroundColor: colors.surface}}>
            <AppIcon {...STEP_STYLES[state]} />
          </View>
          <AppText variant="label">{label}</AppText>
          {date ? (
            <Caption style={styles.date}>
              {formatter.formatShortDate(date)}
            </Caption>
          ) : null}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', paddingHorizontal: 4, paddingVertical: 14},
  line: {position: 'absolute', top: 24, left: '14%', right: '14%', height: 2},
  step: {flex: 1, alignItems: 'center', gap: 2},
  date: {textAlign: 'center'},
  verticalCard: {gap: 8},
  verticalStep: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
