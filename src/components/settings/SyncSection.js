import {useSelector} from 'react-redux';
import {toCalendarDate} from '../../domain/dates';
import {pluralize} from '../../domain/text';
import {useAction} from '../../hooks/useAction';
import {useFormatter} from '../../hooks/useFormatter';
import {
  selectSettings,
  selectSyncStatus,
  selectToday,
} from '../../store/sessionSlice';
import {FieldMessage} from '../forms/FieldFrame';
import {RowCard} from '../layout/Card';
import {SectionHeader} from '../layout/SectionHeader';
import {SwitchRow} from '../layout/SwitchRow';

const RETRY_LABELS = {
  noAccount: 'Check again',
  pending: 'Retry now',
  synced: 'Sync now',
};

function describeSyncStatus(
  {state, pendingCount},
  lastSyncAt,
  today,
  formatter,
) {
  switch (state) {
    case 'noAccount':
      return 'Off – no cloud account';
    case 'off':
      return 'Off';
    case 'pending':
      return pendingCount === 0
        ? 'Pending · waiting to reach your cloud'
        : `Pending · ${formatter.formatNumber(pendingCount)} ${pluralize(pendingCount, 'change')} waiting`;
    case 'syncing':
      return 'Syncing…';
    case 'synced': {
      const date = toCalendarDate(new Date(lastSyncAt));
      return `Last synced ${date === today ? 'today' : formatter.formatShortDate(date)} at ${formatter.formatTime(lastSyncAt)}`;
    }
    default:
      return 'Checking…';
  }
}

export function SyncSection() {
  const {syncEnabled, lastSyncAt} = useSelector(selectSettings);
  const status = useSelector(selectSyncStatus);
  const today = useSelector(selectToday);
  const formatter = useFormatter();
  const setSyncEnabled = useAction(
    'setSyncEnabled',
    'Couldn’t change sync. Try again.',
  );
  const requestSync = useAction(
    'requestSync',
    'Couldn’t start sync. Try again.',
  );
  const hasNoAccount = status.state === 'noAccount';
  const retryLabel = RETRY_LABELS[status.state];
  return (
    <>
      <SectionHeader
        title="Cloud sync"
        action={retryLabel && {label: retryLabel, onPress: () => requestSync()}}
      />
      <RowCard>
        <SwitchRow
          title="Sync with your private cloud"
          subtitle={describeSyncStatus(status, lastSyncAt, today, formatter)}
          value={syncEnabled && !hasNoAccount}
          isDisabled={hasNoAccount}
          onChange={setSyncEnabled}
        />
      </RowCard>
      {(hasNoAccount || !syncEnabled) && (
        <FieldMessage hint="Everything you save stays on this phone." />
      )}
    </>
  );
}
