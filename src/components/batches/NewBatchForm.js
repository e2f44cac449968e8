import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {RETAIL_MARGIN_MESSAGE} from '../../constants/messages';
import {ROUTES} from '../../constants/routes';
import {calculateBatchCost} from '../../domain/costing';
import {describeRecipeError} from '../../domain/descriptions';
import {
  getNewBatchValues,
  parseBatchValues,
} from '../../domain/forms/batchForm';
import {isCostingSavable} from '../../domain/snapshot';
import {useBatchForm} from '../../hooks/useBatchForm';
import {useEndpoint} from '../../hooks/useEndpoint';
import {useFormFormatter} from '../../hooks/useFormatter';
import {useIsPaidTier} from '../../hooks/useTier';
import {selectToday} from '../../store/sessionSlice';
import {Notice} from '../feedback/Notice';
import {FormScreen} from '../forms/FormScreen';
import {NumberField} from '../forms/textFields';
import {SummaryCaption} from '../layout/SummaryCard';
import {CostSummaryCard} from '../pricing/CostSummaryCard';
import {BatchFields} from './BatchFields';

function PlannedCost({recipeName, costing, formatter}) {
  if (!costing) {
    return <CostSummaryCard />;
  }
  if (!isCostingSavable(costing)) {
    return (
      <Notice
        tone="red"
        message={
          costing.error
            ? describeRecipeError(costing.error).message
            : RETAIL_MARGIN_MESSAGE
        }
      />
    );
  }
  return (
    <CostSummaryCard costing={costing} formatter={formatter}>
      <SummaryCaption>
        Saving freezes these figures for {recipeName}.
      </SummaryCaption>
    </CostSummaryCard>
  );
}

export function NewBatchForm({recipeDetail, plannedCount}) {
  const navigation = useNavigation();
  const formatter = useFormFormatter();
  const isPaidTier = useIsPaidTier();
  const today = useSelector(selectToday);
  const createBatch = useEndpoint('createBatch');
  const [initialValues] = useState(() =>
    getNewBatchValues(plannedCount, today),
  );
  const {recipe} = recipeDetail;
  const form = useBatchForm({
    initialValues,
    formatter,
    onSave: values =>
      createBatch({
        recipeId: recipe.id,
        ...parseBatchValues(values, formatter),
      }),
    onSaved({id}) {
      navigation.popTo(ROUTES.tabs, {screen: ROUTES.batches});
      navigation.navigate(ROUTES.batchDetail, {batchId: id});
    },
  });
  const candleCount = parseBatchValues(form.values, formatter).plannedCount;
  const costing =
    candleCount &&
    calculateBatchCost({...recipeDetail, candleCount, isPaidTier});
  return (
    <FormScreen form={form} title="New batch" saveLabel="Save batch">
      <PlannedCost
        recipeName={recipe.name}
        costing={costing}
        formatter={formatter}
      />
      <NumberField name="plannedCount" label="Planned count" suffix="candles" />
      <BatchFields isNew />
    </FormScreen>
  );
}
