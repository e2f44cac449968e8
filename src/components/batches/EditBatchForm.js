import {useNavigation} from '@react-navigation/native';
import {getBatchValues, parseBatchValues} from '../../domain/forms/batchForm';
import {pickEditedFields} from '../../domain/forms/formFields';
import {useBatchForm} from '../../hooks/useBatchForm';
import {useEndpoint} from '../../hooks/useEndpoint';
import {useFormFormatter} from '../../hooks/useFormatter';
import {FormScreen} from '../forms/FormScreen';
import {NumberField} from '../forms/textFields';
import {BatchFields} from './BatchFields';

export function EditBatchForm({batch}) {
  const navigation = useNavigation();
  const formatter = useFormFormatter(batch.currency);
  const updateBatch = useEndpoint('updateBatch');
  const initialValues = getBatchValues(batch, formatter);
  const form = useBatchForm({
    initialValues,
    formatter,
    onSave: values =>
      updateBatch({
        id: batch.id,
        changes: pickEditedFields(
          parseBatchValues(values, formatter),
          values,
          initialValues,
        ),
      }),
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form} title="Edit batch" saveLabel="Save batch">
      <NumberField
        isDisabled
        name="plannedCount"
        label="Planned count"
        suffix="candles"
        hint="Frozen with the batch’s cost when you saved it."
      />
      <BatchFields />
    </FormScreen>
  );
}
