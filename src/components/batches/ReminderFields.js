import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  getEarliestReminderDate,
  getReminderTimestamp,
} from '../../domain/reminders';
import {useAction} from '../../hooks/useAction';
import {useApplication} from '../../hooks/useApplication';
import {useFormContext} from '../../hooks/useForm';
import {useOpenSettingsAction} from '../../hooks/useOpenSettingsAction';
import {selectNotificationPermission} from '../../store/sessionSlice';
import {Notice} from '../feedback/Notice';
import {RowCard} from '../layout/Card';
import {Stack} from '../layout/Columns';
import {SectionHeader} from '../layout/SectionHeader';
import {SwitchRow} from '../layout/SwitchRow';

const REMINDERS = [
  {name: 'hasCureReminder', dateField: 'cureDate', title: 'Cure reminder'},
  {
    name: 'hasTestReminder',
    dateField: 'firstTestDate',
    title: 'First test reminder',
  },
];

export function ReminderFields() {
  const {values, formatter, setFieldValue} = useFormContext();
  const {clock} = useApplication();
  const permission = useSelector(selectNotificationPermission);
  const requestPermission = useAction(
    'requestNotificationPermission',
    'Couldn’t turn on notifications. Try again.',
  );
  const openSettingsAction = useOpenSettingsAction();
  const earliestDate = getEarliestReminderDate(clock.now());
  const isRequestedElsewhere =
    permission === 'undetermined' && REMINDERS.some(({name}) => values[name]);

  async function toggleReminder(name, isOn) {
    const isAllowed =
      !isOn ||
      permission === 'granted' ||
      (await requestPermission()) === 'granted';
    if (isAllowed) {
      setFieldValue(name, isOn);
    }
  }

  function describeTime(date) {
    return date < earliestDate
      ? 'That time has passed, so nothing will be sent'
      : `${formatter.formatShortDate(date)} at ${formatter.formatTime(getReminderTimestamp(date))}`;
  }

  return (
    <View>
      <SectionHeader title="Reminders" />
      <Stack>
        <RowCard>
          {REMINDERS.map(({name, dateField, title}) => (
            <SwitchRow
              key={name}
              title={title}
              subtitle={describeTime(values[dateField])}
              value={values[name]}
              isDisabled={permission === 'denied'}
              onChange={isOn => toggleReminder(name, isOn)}
            />
          ))}
        </RowCard>
        {permission === 'denied' && (
          <Notice
            icon="bell-off-outline"
            message="Notifications are off for Pourbook. Turn them on in your phone’s settings to get reminders."
            action={openSettingsAction}
          />
        )}
        {isRequestedElsewhere && (
          <Notice
            icon="bell-outline"
            message="This phone hasn’t allowed notifications yet, so it can’t remind you."
            action={{
              label: 'Allow notifications',
              onPress: () => requestPermission(),
            }}
          />
        )}
      </Stack>
    </View>
  );
}
