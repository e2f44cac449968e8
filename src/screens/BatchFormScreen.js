import {EditBatchForm} from '../components/batches/EditBatchForm';
import {NewBatchForm} from '../components/batches/NewBatchForm';
import {QueryScreen} from '../components/feedback/QueryScreen';
import {useFirstResult} from '../hooks/useFirstResult';
import {useGetBatchQuery, useGetRecipeQuery} from '../store/recordsApi';

function NewBatchScreen({recipeId, plannedCount}) {
  const recipeQuery = useGetRecipeQuery(recipeId);
  const firstResult = useFirstResult(recipeQuery);
  return (
    <QueryScreen
      isModal
      title="New batch"
      subject="this recipe"
      queries={[firstResult]}>
      {() => (
        <NewBatchForm
          recipeDetail={recipeQuery.data ?? firstResult.data}
          plannedCount={plannedCount}
        />
      )}
    </QueryScreen>
  );
}

function EditBatchScreen({batchId}) {
  const batchQuery = useFirstResult(useGetBatchQuery(batchId));
  return (
    <QueryScreen
      isModal
      title="Edit batch"
      subject="this batch"
      queries={[batchQuery]}>
      {() => <EditBatchForm batch={batchQuery.data.batch} />}
    </QueryScreen>
  );
}

export function BatchFormScreen({route: {params}}) {
  return params.batchId ? (
    <EditBatchScreen {...params} />
  ) : (
    <NewBatchScreen {...params} />
  );
}
