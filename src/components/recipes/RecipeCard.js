import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ROUTES} from '../../constants/routes';
import {calculateBatchCost} from '../../domain/costing';
import {describeRecipe, describeRecipeError} from '../../domain/descriptions';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsPaidTier} from '../../hooks/useTier';
import {SPACING} from '../../theme/tokens';
import {AppText, Caption} from '../layout/AppText';
import {Badge} from '../layout/Badge';
import {Divider, RowCard} from '../layout/Card';
import {IconTile, ListRow} from '../layout/ListRow';
import {SwipeToDelete} from '../layout/SwipeToDelete';
import {Touchable} from '../layout/Touchable';

function getProblemLabel(costing) {
  if (costing.error) {
    return describeRecipeError(costing.error).label;
  }
  return costing.retailError ? 'Margin too high' : null;
}

function listBlendNames({lines}) {
  return lines
    .filter(line => line.role !== 'item')
    .map(line => line.name)
    .join(', ');
}

export const RecipeCard = memo(function RecipeCard({
  recipeDetail,
  isReadOnly,
  onDelete,
}) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isPaidTier = useIsPaidTier();
  const {recipe} = recipeDetail;
  const costing = calculateBatchCost({
    ...recipeDetail,
    candleCount: 1,
    isPaidTier,
  });
  const problemLabel = getProblemLabel(costing);
  return (
    <RowCard>
      <SwipeToDelete name={recipe.name} onDelete={() => onDelete(recipe)}>
        <Touchable
          style={styles.card}
          onPress={() =>
            navigation.navigate(ROUTES.scaleAndPrice, {recipeId: recipe.id})
          }>
          <ListRow
            leading={<IconTile icon="candle" tone="accent" />}
            title={recipe.name}
            subtitle={describeRecipe(recipe, formatter)}
            value={
              costing.error
                ? null
                : formatter.formatMoney(costing.materialsCost)
            }
            valueCaption="materials each">
            {isReadOnly && <Badge label="Read-only" tone="gray" />}
          </ListRow>
          <Divider />
          <View style={styles.footer}>
            <View style={styles.footerText}>
              {problemLabel ? (
                <Badge label={problemLabel} tone="red" />
              ) : (
                <Caption numberOfLines={2}>{listBlendNames(costing)}</Caption>
              )}
            </View>
            <AppText variant="strong" color="accentText">
              {problemLabel ? 'Fix' : 'Scale'}
            </AppText>
          </View>
        </Touchable>
      </SwipeToDelete>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  card: {paddingTop: 4},
  footer: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.edge,
    paddingVertical: 6,
  },
  footerText: {flex: 1},
});
