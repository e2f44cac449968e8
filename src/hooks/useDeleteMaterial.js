import {useCallback} from 'react';
import {useConfirm} from '../components/feedback/ConfirmProvider';
import {useSnackbar} from '../components/feedback/SnackbarProvider';
import {pluralize} from '../domain/text';
import {useEndpoint} from './useEndpoint';
import {useUndoableDelete} from './useUndoableDelete';

/** Returns a function that deletes a material, asking first if recipes use it. */
export function useDeleteMaterial() {
  const getMaterialUsage = useEndpoint('getMaterialUsage');
  const deleteMaterial = useUndoableDelete('deleteMaterial', 'restoreMaterial');
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  return useCallback(
    async material => {
      const recipeDetails = await getMaterialUsage(material.id).catch(
        () => null,
      );
      if (!recipeDetails) {
        showSnackbar(`Couldn’t delete ${material.name}. Try again.`);
        return false;
      }
      const recipeCount = recipeDetails.length;
      const isConfirmed =
        recipeCount === 0 ||
        (await confirm({
          title: `Delete ${material.name}?`,
          message: `${pluralize(recipeCount, 'This recipe uses', 'These recipes use')} it, and will show no price until you replace it. Saved batches keep their cost.`,
          listItems: recipeDetails.map(detail => detail.recipe.name),
          confirmLabel: 'Delete',
        }));
      return isConfirmed && deleteMaterial(material);
    },
    [getMaterialUsage, deleteMaterial, confirm, showSnackbar],
  );
}
