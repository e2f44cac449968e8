import {useNavigation} from '@react-navigation/native';
import {useConfirm} from '../components/feedback/ConfirmProvider';
import {useSnackbar} from '../components/feedback/SnackbarProvider';
import {REMINDER_FAILURE_MESSAGE} from '../constants/messages';
import {useAction} from './useAction';

export function useBatchActions(batch) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const setBatchComplete = useAction(
    'setBatchComplete',
    'Couldn’t update this batch. Try again.',
  );
  const deleteBatch = useAction(
    'deleteBatch',
    'Couldn’t delete this batch. Try again.',
  );

  async function toggleComplete() {
    const result = await setBatchComplete({
      id: batch.id,
      isComplete: batch.status !== 'complete',
    });
    if (result?.hasReminderError) {
      showSnackbar(REMINDER_FAILURE_MESSAGE);
    }
  }

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this batch?',
      message:
        'Its figures, burn tests, photos and reminders go with it. This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed && (await deleteBatch(batch.id))) {
      showSnackbar('Batch deleted');
      navigation.goBack();
    }
  }

  return {toggleComplete, confirmDelete};
}
