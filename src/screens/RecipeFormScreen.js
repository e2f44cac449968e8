import {QueryScreen} from '../components/feedback/QueryScreen';
import {RecipeForm} from '../components/recipes/RecipeForm';
import {useFirstResult} from '../hooks/useFirstResult';
import {useGetMaterialsQuery, useGetRecipeQuery} from '../store/recordsApi';

export function RecipeFormScreen({route}) {
  const {recipeId, isCopy} = route.params;
  const recipeQuery = useFirstResult(
    useGetRecipeQuery(recipeId, {skip: !recipeId}),
  );
  const materialsQuery = useGetMaterialsQuery();
  const queries = [
    useFirstResult(materialsQuery),
    ...(recipeId ? [recipeQuery] : []),
  ];
  return (
    <QueryScreen isModal title="Recipe" subject="this recipe" queries={queries}>
      {() => (
        <RecipeForm
          source={recipeQuery.data}
          isCopy={isCopy}
          materials={materialsQuery.data}
        />
      )}
    </QueryScreen>
  );
}
