import {useCallback} from 'react';
import {useSnackbar} from '../components/feedback/SnackbarProvider';
import {useEndpoint} from './useEndpoint';

/** Returns `deleteRecord({id, name})`, which offers Undo and resolves with whether it deleted. */
export function useUndoableDelete(deleteEndpointName, restoreEndpointName) {
  const deleteRecord = useEndpoint(deleteEndpointName);
  const restoreRecord = useEndpoint(restoreEndpointName);
  const showSnackbar = useSnackbar();
  return useCallback(
    async ({id, name}) => {
      function undoDelete() {
        restoreRecord(id).catch(() =>
          showSnackbar(`Couldn’t bring back ${name}.`, {
            label: 'Try again',
            onPress: undoDelete,
          }),
        );
      }
      try {
        await deleteRecord(id);
      } catch {
        showSnackbar(`Couldn’t delete ${name}. Try again.`);
        return false;
      }
      showSnackbar(`${name} deleted`, {label: 'Undo', onPress: undoDelete});
      return true;
    },
    [deleteRecord, restoreRecord, showSnackbar],
  );
}
