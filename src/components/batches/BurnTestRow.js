import {formatDuration} from '../../domain/dateFormat';
import {toCalendarDate} from '../../domain/dates';
import {describeObservations} from '../../domain/descriptions';
import {Caption} from '../layout/AppText';
import {IconTile, ListRow} from '../layout/ListRow';
import {SwipeToDelete} from '../layout/SwipeToDelete';
import {Photo} from '../photos/Photo';

export function BurnTestRow({burnTest, formatter, onPress, onDelete}) {
  const {meltPool, depth, flame, soot} = describeObservations(
    burnTest,
    formatter,
  );
  const date = formatter.formatShortDate(
    toCalendarDate(new Date(burnTest.testedAt)),
  );
  return (
    <SwipeToDelete name={`burn test of ${date}`} onDelete={onDelete}>
      <ListRow
        leading={
          burnTest.photoUri ? (
            <Photo
              isThumbnail
              photoUri={burnTest.photoUri}
              label="Test photo"
            />
          ) : (
            <IconTile icon="fire" tone="red" />
          )
        }
        title={`${formatDuration(burnTest.elapsedMin)} · ${meltPool}`}
        subtitle={[date, flame, soot, depth].filter(Boolean).join(' · ')}
        value={`${burnTest.hotThrow}/5`}
        valueCaption="hot throw"
        onPress={onPress}>
        {burnTest.notes !== '' && (
          <Caption color="text" numberOfLines={2}>
            {burnTest.notes}
          </Caption>
        )}
      </ListRow>
    </SwipeToDelete>
  );
}
