import {v4 as createUuid} from 'uuid';
import {indexById} from './objects';
import {createRecord} from './recordVersions';

/**
 * Returns the `{type, record}` entries of one save, recipe first: the recipe and
 * its `items` under one version, and a tombstone for each other stored item.
 *
 * The recipe keeps `itemCopies` because item records resolve conflicts one by
 * one. After a deletion, another device's losing edit can overwrite them, and
 * Undo or a later edit must still be able to write the whole recipe.
 */
export function createRecipeEntries({recipe, items, storedItems, version}) {
  const revisionId = version.writeId;
  const storedItemsById = indexById(storedItems);
  const isOwnItem = id =>
    storedItemsById.has(id) || recipe.itemIds.includes(id);
  const itemCopies = items.map(({id, materialId, qtyPerCandle, baseUnit}) => ({
    id: isOwnItem(id) ? id : createUuid(),
    materialId,
    qtyPerCandle,
    baseUnit,
  }));
  const itemIds = itemCopies.map(item => item.id);
  const itemRecords = itemCopies.map((item, position) => ({
    ...createRecord(
      {...item, recipeId: recipe.id, position, revisionId},
      version,
      item.id,
    ),
    createdAt: storedItemsById.get(item.id)?.createdAt ?? version.updatedAt,
  }));
  const tombstones = storedItems
    .filter(item => !item.deleted && !itemIds.includes(item.id))
    .map(item => ({...item, ...version, deleted: true}));
  return [
    {
      type: 'recipe',
      record: {
        ...recipe,
        ...version,
        itemIds,
        itemCopies,
        revisionId,
        deleted: false,
      },
    },
    ...[...itemRecords, ...tombstones].map(record => ({
      type: 'recipeItem',
      record,
    })),
  ];
}
