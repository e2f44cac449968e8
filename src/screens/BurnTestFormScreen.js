import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {ChipField} from '../components/forms/ChipField';
import {DateTimeField} from '../components/forms/DateTimeField';
import {FormScreen} from '../components/forms/FormScreen';
import {NotesField, NumberField} from '../components/forms/textFields';
import {toOptions} from '../components/layout/Chips';
import {Columns} from '../components/layout/Columns';
import {createDeleteItem} from '../components/layout/HeaderMenu';
import {PhotoField} from '../components/photos/PhotoField';
import {
  FLAME_LABELS,
  HOT_THROW_SCORES,
  MELT_POOL_LABELS,
  SOOT_LABELS,
} from '../constants/batches';
import {combineDateAndTime, toCalendarDate} from '../domain/dates';
import {
  createBurnTestSchema,
  getBurnTestValues,
  getNewBurnTestValues,
  parseBurnTestValues,
} from '../domain/forms/burnTestForm';
import {pickEditedFields} from '../domain/forms/formFields';
import {useApplication} from '../hooks/useApplication';
import {useEndpoint} from '../hooks/useEndpoint';
import {useForm, useFormContext} from '../hooks/useForm';
import {useFormFormatter} from '../hooks/useFormatter';
import {useUndoableDelete} from '../hooks/useUndoableDelete';

const FIELD_ORDER = [
  'elapsedMin',
  'meltPoolDepthMm',
  'meltPool',
  'flame',
  'hotThrow',
  'soot',
  'notes',
];
const HOT_THROW_OPTIONS = HOT_THROW_SCORES.map(value => ({
  value,
  label: String(value),
}));
const DATE_COLUMNS_WIDTH = 360;

function TestedAtFields() {
  const {values, formatter, setFieldValue} = useFormContext();
  const testedAt = new Date(values.testedAt);
  const changeTestedAt = (date, time) =>
    setFieldValue('testedAt', combineDateAndTime(date, time).toISOString());
  return (
    <Columns minWidth={DATE_COLUMNS_WIDTH} weights={[1.2, 1]}>
      <DateTimeField
        name="testedAt"
        label="Date"
        text={formatter.formatDate(toCalendarDate(testedAt))}
        date={testedAt}
        onChange={date => changeTestedAt(date, testedAt)}
      />
      <DateTimeField
        name="testedAt"
        mode="time"
        label="Time"
        text={formatter.formatTime(testedAt)}
        date={testedAt}
        onChange={time => changeTestedAt(testedAt, time)}
      />
    </Columns>
  );
}

/** Adds a burn test to `batchId`, or edits the `burnTest` record in the route's params. */
export function BurnTestFormScreen({route, navigation}) {
  const {batchId, burnTest} = route.params;
  const {clock} = useApplication();
  const formatter = useFormFormatter();
  const createBurnTest = useEndpoint('createBurnTest');
  const updateBurnTest = useEndpoint('updateBurnTest');
  const deleteBurnTest = useUndoableDelete('deleteBurnTest', 'restoreBurnTest');
  const [initialValues] = useState(() =>
    burnTest
      ? getBurnTestValues(burnTest, formatter)
      : getNewBurnTestValues(clock.now()),
  );

  function saveBurnTest(values) {
    const fields = parseBurnTestValues(values, formatter);
    return burnTest
      ? updateBurnTest({
          id: burnTest.id,
          changes: pickEditedFields(fields, values, initialValues),
        })
      : createBurnTest({batchId, ...fields});
  }

  const closeForm = () => navigation.goBack();
  const form = useForm({
    initialValues,
    schema: useMemo(() => createBurnTestSchema(formatter), [formatter]),
    fieldOrder: FIELD_ORDER,
    formatter,
    onSave: saveBurnTest,
    onSaved: closeForm,
  });
  const deleteItem = createDeleteItem(
    async () =>
      (await deleteBurnTest({id: burnTest.id, name: 'Burn test'})) &&
      form.leaveForm(closeForm),
  );

  return (
    <FormScreen
      form={form}
      title="Burn test"
      saveLabel="Save burn test"
      menuItems={burnTest && [deleteItem]}>
      <Columns>
        <NumberField name="elapsedMin" label="Burn time" suffix="min" />
        <NumberField
          name="meltPoolDepthMm"
          label="Melt pool depth"
          suffix="mm"
        />
      </Columns>
      <ChipField
        name="meltPool"
        label="Melt pool"
        options={toOptions(MELT_POOL_LABELS)}
      />
      <ChipField name="flame" label="Flame" options={toOptions(FLAME_LABELS)} />
      <ChipField
        name="hotThrow"
        label="Hot throw"
        options={HOT_THROW_OPTIONS}
        style={styles.scores}
        chipStyle={styles.score}
      />
      <ChipField name="soot" label="Soot" options={toOptions(SOOT_LABELS)} />
      <TestedAtFields />
      <NotesField />
      <PhotoField label="Test photo" />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  scores: {columnGap: 4},
  score: {flexGrow: 1},
});
