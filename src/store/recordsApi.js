import {createApi} from '@reduxjs/toolkit/query/react';
import {RECORD_TYPES} from '../database/recordTables';
import {createEndpointFactories, runOperation} from './endpointBuilders';

const RECIPE_TAGS = ['recipe', 'recipeItem', 'material'];
const BATCH_TAGS = ['batch', 'burnTest'];

/**
 * Database reads and writes. Tags are record types, and the recordsChanged
 * event invalidates them, for local and pulled writes alike.
 */
export const recordsApi = createApi({
  reducerPath: 'records',
  baseQuery: runOperation,
  tagTypes: RECORD_TYPES,
  keepUnusedDataFor: 0,
  endpoints(build) {
    const {defineQuery, defineMutation} = createEndpointFactories(build);
    return {
      getFreeTierIds: defineQuery(['material', 'recipe'], (app, type) =>
        app.guards.getFreeTierIds(type),
      ),

      getMaterials: defineQuery(['material'], app =>
        app.materials.listMaterials(),
      ),
      getMaterialUsage: defineQuery(RECIPE_TAGS, (app, id) =>
        app.materials.listRecipesUsingMaterial(id),
      ),
      createMaterial: defineMutation((app, fields) =>
        app.materials.createMaterial(fields),
      ),
      updateMaterial: defineMutation((app, edit) =>
        app.materials.updateMaterial(edit),
      ),
      deleteMaterial: defineMutation((app, id) =>
        app.materials.deleteMaterial(id),
      ),
      restoreMaterial: defineMutation((app, id) =>
        app.materials.restoreMaterial(id),
      ),

      getRecipes: defineQuery(RECIPE_TAGS, app => app.recipes.listRecipes()),
      getRecipe: defineQuery(RECIPE_TAGS, (app, id) =>
        app.recipes.getRecipe(id),
      ),
      createRecipe: defineMutation((app, fields) =>
        app.recipes.createRecipe(fields),
      ),
      updateRecipe: defineMutation((app, edit) =>
        app.recipes.updateRecipe(edit),
      ),
      deleteRecipe: defineMutation((app, id) => app.recipes.deleteRecipe(id)),
      restoreRecipe: defineMutation((app, id) => app.recipes.restoreRecipe(id)),

      getBatches: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: page => page.nextCursor,
        },
        query:
          ({queryArg, pageParam}) =>
          app =>
            app.batches.listBatchPage({...queryArg, cursor: pageParam}),
        providesTags: BATCH_TAGS,
      }),
      getBatch: defineQuery(RECORD_TYPES, (app, id) =>
        app.batches.getBatchDetail(id),
      ),
      getInitialCount: defineQuery(['batch'], (app, recipeId) =>
        app.batches.getInitialCount(recipeId),
      ),
      getMarginInsights: defineQuery(['batch'], app =>
        app.batches.listMarginInsights(),
      ),
      createBatch: defineMutation((app, fields) =>
        app.batches.createBatch(fields),
      ),
      updateBatch: defineMutation((app, edit) => app.batches.updateBatch(edit)),
      setBatchComplete: defineMutation((app, change) =>
        app.batches.setBatchComplete(change),
      ),
      deleteBatch: defineMutation((app, id) => app.batches.deleteBatch(id)),

      createBurnTest: defineMutation((app, fields) =>
        app.burnTests.createBurnTest(fields),
      ),
      updateBurnTest: defineMutation((app, edit) =>
        app.burnTests.updateBurnTest(edit),
      ),
      deleteBurnTest: defineMutation((app, id) =>
        app.burnTests.deleteBurnTest(id),
      ),
      restoreBurnTest: defineMutation((app, id) =>
        app.burnTests.restoreBurnTest(id),
      ),

      deleteAllData: defineMutation((app, options) =>
        app.deleteAllData(options),
      ),
    };
  },
});

export const {
  useGetFreeTierIdsQuery,
  useGetMaterialsQuery,
  useGetMaterialUsageQuery,
  useGetRecipesQuery,
  useGetRecipeQuery,
  useGetBatchesInfiniteQuery,
  useGetBatchQuery,
  useGetInitialCountQuery,
  useGetMarginInsightsQuery,
} = recordsApi;
