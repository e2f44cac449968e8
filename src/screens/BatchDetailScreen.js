import {useSelector} from 'react-redux';
import {BatchRecord} from '../components/batches/BatchRecord';
import {BatchSummary} from '../components/batches/BatchSummary';
import {BurnTestRow} from '../components/batches/BurnTestRow';
import {QueryScreen} from '../components/feedback/QueryScreen';
import {AppText} from '../components/layout/AppText';
import {Button, IconButton} from '../components/layout/buttons';
import {Card, RowCardSegment} from '../components/layout/Card';
import {createDeleteItem, HeaderMenu} from '../components/layout/HeaderMenu';
import {CardList} from '../components/layout/lists';
import {StackScreen} from '../components/layout/Screen';
import {SectionHeader} from '../components/layout/SectionHeader';
import {ROUTES} from '../constants/routes';
import {useBatchActions} from '../hooks/useBatchActions';
import {useFormatter} from '../hooks/useFormatter';
import {useUndoableDelete} from '../hooks/useUndoableDelete';
import {useGetBatchQuery} from '../store/recordsApi';
import {selectToday} from '../store/sessionSlice';

function BatchDetail({detail, navigation}) {
  const {batch, burnTests} = detail;
  const batchId = batch.id;
  const today = useSelector(selectToday);
  const formatter = useFormatter(batch.currency);
  const {toggleComplete, confirmDelete} = useBatchActions(batch);
  const deleteBurnTest = useUndoableDelete('deleteBurnTest', 'restoreBurnTest');
  const isComplete = batch.status === 'complete';

  const actions = (
    <>
      <IconButton
        label="Edit batch"
        icon="pencil-outline"
        onPress={() => navigation.navigate(ROUTES.batchForm, {batchId})}
      />
      <HeaderMenu items={[createDeleteItem(confirmDelete, 'Delete batch')]} />
    </>
  );
  const footer = (
    <Button
      mode={isComplete ? 'outlined' : 'primary'}
      label={isComplete ? 'Reopen batch' : 'Mark complete'}
      onPress={toggleComplete}
    />
  );

  return (
    <StackScreen title={batch.recipeName} actions={actions} footer={footer}>
      <CardList
        data={burnTests}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <>
            <BatchSummary batch={batch} today={today} formatter={formatter} />
            <SectionHeader
              title="Burn tests"
              action={{
                label: 'Add burn test',
                onPress: () =>
                  navigation.navigate(ROUTES.burnTestForm, {batchId}),
              }}
            />
          </>
        }
        ListEmptyComponent={
          <Card>
            <AppText color="secondaryText">
              No burn tests yet. Light one and note the melt pool, flame and hot
              throw.
            </AppText>
          </Card>
        }
        ListFooterComponent={
          <BatchRecord detail={detail} formatter={formatter} />
        }
        renderItem={({item: burnTest, index}) => (
          <RowCardSegment index={index} rowCount={burnTests.length}>
            <BurnTestRow
              burnTest={burnTest}
              formatter={formatter}
              onPress={() =>
                navigation.navigate(ROUTES.burnTestForm, {batchId, burnTest})
              }
              onDelete={() =>
                deleteBurnTest({id: burnTest.id, name: 'Burn test'})
              }
            />
          </RowCardSegment>
        )}
      />
    </StackScreen>
  );
}

export function BatchDetailScreen({route, navigation}) {
  const query = useGetBatchQuery(route.params.batchId);
  return (
    <QueryScreen title="Batch" subject="this batch" queries={[query]}>
      {() => <BatchDetail detail={query.data} navigation={navigation} />}
    </QueryScreen>
  );
}
