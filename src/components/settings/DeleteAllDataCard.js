import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useEndpoint} from '../../hooks/useEndpoint';
import {selectSettings, selectSyncStatus} from '../../store/sessionSlice';
import {ProgressDialog} from '../feedback/AppDialog';
import {useConfirm} from '../feedback/ConfirmProvider';
import {useSnackbar} from '../feedback/SnackbarProvider';
import {AppIcon} from '../layout/AppIcon';
import {RowCard} from '../layout/Card';
import {ListRow} from '../layout/ListRow';

function describeDeletion(includeCloud) {
  const scope = includeCloud
    ? 'from this phone, your private cloud and every device that syncs with it. If you’re offline, the cloud is cleared when you reconnect.'
    : 'from this phone only. Anything already in your cloud stays there, and comes back if sync is turned on.';
  return `This deletes every material, recipe, batch, burn test, photo, reminder and exported file ${scope}\n\nYour purchase and settings are kept. This can’t be undone.`;
}

export function DeleteAllDataCard() {
  const {syncEnabled} = useSelector(selectSettings);
  const {hasAccount} = useSelector(selectSyncStatus);
  const deleteAllData = useEndpoint('deleteAllData');
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion() {
    const includeCloud = syncEnabled && hasAccount;
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message: describeDeletion(includeCloud),
      confirmLabel: 'Delete everything',
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await deleteAllData({includeCloud});
      showSnackbar('All data deleted');
    } catch {
      showSnackbar('Couldn’t delete everything. Try again.');
    }
    setIsDeleting(false);
  }

  return (
    <>
      <RowCard>
        <ListRow
          leading={<AppIcon name="trash-can-outline" color="redText" />}
          title="Delete all data"
          titleColor="redText"
          onPress={confirmDeletion}
        />
      </RowCard>
      <ProgressDialog label={isDeleting && 'Deleting your data…'} />
    </>
  );
}
