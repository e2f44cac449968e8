import {useState} from 'react';
import {BatchHistory} from '../components/batches/BatchHistory';
import {ProgressDialog} from '../components/feedback/AppDialog';
import {IconButton} from '../components/layout/buttons';
import {FilterChips, toOptions} from '../components/layout/Chips';
import {TabScreen} from '../components/layout/Screen';
import {STATUS_LABELS} from '../constants/batches';
import {ROUTES} from '../constants/routes';
import {useExport} from '../hooks/useExport';
import {useIsPaidTier, useOpenPaywall} from '../hooks/useTier';

const STATUS_FILTERS = toOptions({all: 'All', ...STATUS_LABELS});

export function BatchesScreen({navigation}) {
  const isPaidTier = useIsPaidTier();
  const openPaywall = useOpenPaywall();
  const {exportFile, progressLabel} = useExport();
  const [status, setStatus] = useState('all');
  const exportCsv = () => exportFile({kind: 'listCsv', status});

  const actions = (
    <>
      <IconButton
        label="Margin insights"
        icon="chart-bar"
        onPress={() => navigation.navigate(ROUTES.marginInsights)}
      />
      <IconButton
        label={isPaidTier ? 'Export CSV' : 'Unlock export'}
        icon={isPaidTier ? 'tray-arrow-up' : 'upload-lock-outline'}
        onPress={
          isPaidTier ? exportCsv : () => openPaywall('export', exportCsv)
        }
      />
    </>
  );

  return (
    <TabScreen title="Batches" actions={actions}>
      <FilterChips
        label="Status"
        options={STATUS_FILTERS}
        value={status}
        onChange={setStatus}
      />
      <BatchHistory status={status} onShowAll={() => setStatus('all')} />
      <ProgressDialog label={progressLabel} />
    </TabScreen>
  );
}
