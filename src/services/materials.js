import {selectLiveMaterials} from '../database/queries/materials';
import {selectRecipesUsingMaterial} from '../database/queries/recipes';
import {AppError} from '../domain/AppError';
import {findUsageConflict} from '../domain/recipeMaterials';
import {createRecord, createVersion} from '../domain/recordVersions';

export function createMaterialService({
  database,
  clock,
  writer,
  guards,
  settings,
}) {
  function createMaterial(fields) {
    return writer.runExclusive(async () => {
      await guards.assertCanCreate('material', fields);
      await settings.confirmCurrency();
      const record = createRecord(fields, createVersion(clock.now()));
      await writer.saveRecords([{type: 'material', record}]);
      return record;
    });
  }

  async function assertNoUsageConflict(material, changes) {
    const recipeDetails = await selectRecipesUsingMaterial(
      database,
      material.id,
    );
    const conflict = findUsageConflict(
      material,
      {...material, ...changes},
      recipeDetails,
    );
    if (conflict) {
      throw new AppError(
        'materialInUse',
        `Recipes depend on material.${conflict.field}`,
        conflict,
      );
    }
  }

  function updateMaterial({id, changes}) {
    return writer.updateRecord('material', id, async material => {
      await guards.assertCanUpdate('material', material, changes);
      if (changes.category || changes.unit) {
        await assertNoUsageConflict(material, changes);
      }
      return changes;
    });
  }

  return {
    createMaterial,
    updateMaterial,
    listMaterials: () => selectLiveMaterials(database),
    listRecipesUsingMaterial: id => selectRecipesUsingMaterial(database, id),
    deleteMaterial: id => writer.setDeleted('material', id, true),
    restoreMaterial: id => writer.setDeleted('material', id, false),
  };
}
