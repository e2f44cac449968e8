import {useMemo} from 'react';
import {BATCH_FIELD_ORDER} from '../components/batches/BatchFields';
import {useSnackbar} from '../components/feedback/SnackbarProvider';
import {REMINDER_FAILURE_MESSAGE} from '../constants/messages';
import {createBatchSchema} from '../domain/forms/batchForm';
import {useForm} from './useForm';

/** useForm for a batch, whose save can succeed while its reminders fail. */
export function useBatchForm({formatter, onSaved, ...options}) {
  const showSnackbar = useSnackbar();
  return useForm({
    ...options,
    formatter,
    schema: useMemo(() => createBatchSchema(formatter), [formatter]),
    fieldOrder: BATCH_FIELD_ORDER,
    onSaved(result) {
      if (result.hasReminderError) {
        showSnackbar(REMINDER_FAILURE_MESSAGE);
      }
      onSaved(result);
    },
  });
}
