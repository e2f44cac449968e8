import {
  EmptyState,
  hasQueryData,
  NoResultsState,
  QueryState,
} from '../components/feedback/states';
import {CardList} from '../components/layout/lists';
import {TabScreen} from '../components/layout/Screen';
import {Search} from '../components/layout/Search';
import {RecipeCard} from '../components/recipes/RecipeCard';
import {FreeUsage} from '../components/tier/FreeTierNotices';
import {ROUTES} from '../constants/routes';
import {filterByQuery} from '../domain/text';
import {useRecordLimit} from '../hooks/useTier';
import {useUndoableDelete} from '../hooks/useUndoableDelete';
import {useGetRecipesQuery} from '../store/recordsApi';

function RecipeLibrary({recipeDetails, isReadOnly}) {
  const deleteRecipe = useUndoableDelete('deleteRecipe', 'restoreRecipe');

  function renderResults(query, clearQuery) {
    const matches = filterByQuery(
      recipeDetails,
      query,
      detail => detail.recipe.searchKey,
    );
    if (matches.length === 0) {
      return (
        <NoResultsState
          message="No recipe has that name."
          action={{label: 'Show all recipes', onPress: clearQuery}}
        />
      );
    }
    return (
      <CardList
        data={matches}
        initialNumToRender={7}
        keyExtractor={detail => detail.recipe.id}
        ListHeaderComponent={
          <FreeUsage type="recipe" recordCount={recipeDetails.length} />
        }
        renderItem={({item}) => (
          <RecipeCard
            recipeDetail={item}
            isReadOnly={isReadOnly(item.recipe.id)}
            onDelete={deleteRecipe}
          />
        )}
      />
    );
  }

  return <Search placeholder="Search recipes" renderResults={renderResults} />;
}

export function RecipesScreen({navigation}) {
  const query = useGetRecipesQuery();
  const {isReadOnly, runIfUnderLimit} = useRecordLimit('recipe');
  const hasRecipes = hasQueryData(query) && query.data.length > 0;
  const addAction = {
    label: 'Add recipe',
    icon: 'plus',
    onPress: () =>
      runIfUnderLimit(() => navigation.navigate(ROUTES.recipeForm, {})),
  };
  return (
    <TabScreen title="Recipes" addAction={hasRecipes && addAction}>
      {!hasQueryData(query) && (
        <QueryState query={query} subject="your recipes" />
      )}
      {hasQueryData(query) && !hasRecipes && (
        <EmptyState
          icon="book-open-variant-outline"
          title="Add your first recipe"
          message="Choose a wax, a fragrance and a fill weight. Pourbook scales it to any batch and works out your price."
          action={addAction}
        />
      )}
      {hasRecipes && (
        <RecipeLibrary recipeDetails={query.data} isReadOnly={isReadOnly} />
      )}
    </TabScreen>
  );
}
