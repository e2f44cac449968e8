import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {groupByKey} from '../../domain/objects';
import {useFormatter} from '../../hooks/useFormatter';
import {useGetBatchesInfiniteQuery} from '../../store/recordsApi';
import {selectToday} from '../../store/sessionSlice';
import {EmptyState, LoadingState, QueryState} from '../feedback/states';
import {GroupedList} from '../layout/lists';
import {BatchRow} from './BatchRow';

const EMPTY_FILTER_TEXTS = {
  poured: {
    icon: 'cup-water',
    title: 'No poured batches',
    message:
      'A batch shows here when it has no cure time ahead and no burn test yet.',
  },
  curing: {
    icon: 'timer-sand',
    title: 'Nothing is curing',
    message: 'A batch shows here until its cure date.',
  },
  testing: {
    icon: 'fire',
    title: 'Nothing is in testing',
    message: 'A batch shows here once it has cured or has a burn test.',
  },
  complete: {
    icon: 'check-circle-outline',
    title: 'No complete batches',
    message: 'Mark a batch complete when you’re done testing it.',
  },
};

/** The paged list of batches with display `status`, or 'all', grouped by month. */
export function BatchHistory({status, onShowAll}) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const {formatMonth} = useFormatter();
  const {
    currentData,
    isError,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useGetBatchesInfiniteQuery({status, today});

  if (isError || !currentData) {
    return <QueryState query={{isError, refetch}} subject="your batches" />;
  }
  const batches = currentData.pages.flatMap(page => page.batches);
  if (batches.length === 0) {
    return status === 'all' ? (
      <EmptyState
        title="Scale a recipe to log a batch"
        message="Each batch keeps its cost, cure date and burn tests, even when your prices change."
        action={{
          label: 'Go to recipes',
          onPress: () => navigation.navigate(ROUTES.recipes),
        }}
      />
    ) : (
      <EmptyState
        {...EMPTY_FILTER_TEXTS[status]}
        action={{
          mode: 'outlined',
          label: 'Show all batches',
          onPress: onShowAll,
        }}
      />
    );
  }
  const groups = [
    ...groupByKey(batches, batch => batch.pourDate.slice(0, 7)).values(),
  ].map(records => ({
    title: formatMonth(records[0].pourDate),
    records,
  }));
  return (
    <GroupedList
      key={status}
      hasSeparateCards
      groups={groups}
      renderRecord={batch => <BatchRow batch={batch} today={today} />}
      ListFooterComponent={
        hasNextPage ? <LoadingState label="Loading earlier batches…" /> : null
      }
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
    />
  );
}
