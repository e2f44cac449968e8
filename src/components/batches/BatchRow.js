import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {STATUS_LABELS} from '../../constants/batches';
import {ROUTES} from '../../constants/routes';
import {getDisplayStatus} from '../../domain/batchStatus';
import {countDaysBetween} from '../../domain/dates';
import {describeYield} from '../../domain/descriptions';
import {pluralize} from '../../domain/text';
import {useFormatter} from '../../hooks/useFormatter';
import {STATUS_TONES} from '../../theme/tokens';
import {Badge} from '../layout/Badge';
import {IconTile, ListRow} from '../layout/ListRow';
import {Photo} from '../photos/Photo';

function StatusBadge({batch, today}) {
  const status = getDisplayStatus(batch, today);
  const dayCount = countDaysBetween(today, batch.cureDate);
  const suffix =
    status === 'curing'
      ? ` · ${dayCount} ${pluralize(dayCount, 'day')} left`
      : '';
  return (
    <Badge label={STATUS_LABELS[status] + suffix} tone={STATUS_TONES[status]} />
  );
}

export const BatchRow = memo(function BatchRow({batch, today}) {
  const navigation = useNavigation();
  const formatter = useFormatter(batch.currency);
  return (
    <ListRow
      leading={
        batch.photoUri ? (
          <Photo isThumbnail photoUri={batch.photoUri} label="Pour photo" />
        ) : (
          <IconTile icon="candle" tone="accent" />
        )
      }
      title={batch.recipeName}
      subtitle={`Poured ${formatter.formatDay(batch.pourDate)}`}
      value={formatter.formatMoney(batch.unitCost)}
      valueCaption={describeYield(batch, formatter)}
      onPress={() =>
        navigation.navigate(ROUTES.batchDetail, {batchId: batch.id})
      }>
      <StatusBadge batch={batch} today={today} />
    </ListRow>
  );
});
