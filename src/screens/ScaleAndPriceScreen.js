import {useState} from 'react';
import {QueryScreen} from '../components/feedback/QueryScreen';
import {EmptyState} from '../components/feedback/states';
import {FieldMessage} from '../components/forms/FieldFrame';
import {Button, IconButton} from '../components/layout/buttons';
import {Stack} from '../components/layout/Columns';
import {ScrollContent} from '../components/layout/lists';
import {StackScreen} from '../components/layout/Screen';
import {CandleCountStepper} from '../components/pricing/CandleCountStepper';
import {CostingDetails} from '../components/pricing/CostingDetails';
import {
  BreakdownBar,
  CostSummaryCard,
} from '../components/pricing/CostSummaryCard';
import {PriceCards} from '../components/pricing/PriceCards';
import {ROUTES} from '../constants/routes';
import {calculateBatchCost} from '../domain/costing';
import {describeRecipeError} from '../domain/descriptions';
import {parseNumberField} from '../domain/numberRules';
import {findRecipeError} from '../domain/recipeMaterials';
import {isCostingSavable} from '../domain/snapshot';
import {useFormatter} from '../hooks/useFormatter';
import {useIsPaidTier, useOpenPaywall} from '../hooks/useTier';
import {useGetInitialCountQuery, useGetRecipeQuery} from '../store/recordsApi';

function ScaledRecipe({recipeDetail, initialCount, navigation}) {
  const formatter = useFormatter();
  const isPaidTier = useIsPaidTier();
  const openPaywall = useOpenPaywall();
  const [countText, setCountText] = useState(String(initialCount));
  const {id: recipeId, name} = recipeDetail.recipe;
  const {value: candleCount, message} = parseNumberField(
    countText,
    'plannedCount',
    formatter.decimalSeparator,
  );
  const editRecipe = () => navigation.navigate(ROUTES.recipeForm, {recipeId});
  const editButton = (
    <IconButton
      label="Edit recipe"
      icon="pencil-outline"
      onPress={editRecipe}
    />
  );

  const recipeError = findRecipeError(recipeDetail);
  if (recipeError) {
    const description = describeRecipeError(recipeError);
    return (
      <StackScreen
        title={name}
        actions={editButton}
        footer={<Button label="Fix recipe" onPress={editRecipe} />}>
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title={description.label}
          message={description.message}
        />
      </StackScreen>
    );
  }

  const costing =
    candleCount &&
    calculateBatchCost({...recipeDetail, candleCount, isPaidTier});
  return (
    <StackScreen
      title={name}
      actions={editButton}
      footer={
        <Button
          label="Save batch"
          isDisabled={!costing || !isCostingSavable(costing)}
          onPress={() =>
            navigation.navigate(ROUTES.batchForm, {
              recipeId,
              plannedCount: candleCount,
            })
          }
        />
      }>
      <ScrollContent>
        <Stack>
          <CandleCountStepper
            text={countText}
            count={candleCount}
            error={message}
            onChange={setCountText}
          />
          {costing ? (
            <>
              <CostSummaryCard costing={costing} formatter={formatter}>
                <BreakdownBar costing={costing} formatter={formatter} />
              </CostSummaryCard>
              <PriceCards
                costing={costing}
                formatter={formatter}
                onEditRecipe={editRecipe}
                onUnlock={() => openPaywall('wholesale')}
              />
            </>
          ) : (
            <CostSummaryCard />
          )}
        </Stack>
        {!isPaidTier && (
          <FieldMessage hint="On the free plan, this price excludes labor, overhead and fees." />
        )}
        {costing && (
          <CostingDetails
            costing={costing}
            formatter={formatter}
            linesTitle="To pour"
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function ScaleAndPriceScreen({route, navigation}) {
  const {recipeId, candleCount} = route.params;
  const recipeQuery = useGetRecipeQuery(recipeId);
  const countQuery = useGetInitialCountQuery(recipeId);
  return (
    <QueryScreen
      title="Scale & price"
      subject="this recipe"
      queries={[recipeQuery, countQuery]}>
      {() => (
        <ScaledRecipe
          recipeDetail={recipeQuery.data}
          initialCount={candleCount ?? countQuery.data}
          navigation={navigation}
        />
      )}
    </QueryScreen>
  );
}
