import {parseCalendarDate, toCalendarDate} from '../../domain/dates';
import {changeNewBatchDate} from '../../domain/forms/batchForm';
import {useFormContext} from '../../hooks/useForm';
import {DateTimeField} from '../forms/DateTimeField';
import {NotesField, NumberField} from '../forms/textFields';
import {Columns} from '../layout/Columns';
import {PhotoField} from '../photos/PhotoField';
import {ReminderFields} from './ReminderFields';

export const BATCH_FIELD_ORDER = [
  'plannedCount',
  'actualYield',
  'wasteG',
  'cureDate',
  'firstTestDate',
  'notes',
];

const DATE_COLUMNS_WIDTH = 380;

function BatchDateField({name, label, isNew}) {
  const {values, errors, formatter, setValues} = useFormContext();
  function changeDate(date) {
    const calendarDate = toCalendarDate(date);
    setValues(
      isNew
        ? changeNewBatchDate(values, name, calendarDate)
        : {...values, [name]: calendarDate},
    );
  }
  return (
    <DateTimeField
      name={name}
      label={label}
      text={formatter.formatDate(values[name])}
      error={errors[name]}
      date={parseCalendarDate(values[name])}
      minimumDate={
        name === 'pourDate' ? undefined : parseCalendarDate(values.pourDate)
      }
      onChange={changeDate}
    />
  );
}

/** The fields that a new and a saved batch share. */
export function BatchFields({isNew}) {
  const {formatter} = useFormContext();
  return (
    <>
      <Columns>
        <NumberField
          name="actualYield"
          label="Actual yield"
          suffix="candles"
          hint="Leave empty until you’ve counted."
        />
        <NumberField
          name="wasteG"
          label="Waste"
          suffix={formatter.weightUnit}
          hint="For your records. It changes no cost."
        />
      </Columns>
      <BatchDateField name="pourDate" label="Pour date" isNew={isNew} />
      <Columns minWidth={DATE_COLUMNS_WIDTH}>
        <BatchDateField name="cureDate" label="Cure date" isNew={isNew} />
        <BatchDateField name="firstTestDate" label="First test" isNew={isNew} />
      </Columns>
      <ReminderFields />
      <NotesField placeholder="Pour temperature, room, lot numbers…" />
      <PhotoField label="Pour photo" />
    </>
  );
}
