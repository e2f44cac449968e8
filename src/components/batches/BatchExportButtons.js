import {useExport} from '../../hooks/useExport';
import {useIsPaidTier, useOpenPaywall} from '../../hooks/useTier';
import {ProgressDialog} from '../feedback/AppDialog';
import {Button} from '../layout/buttons';
import {Columns} from '../layout/Columns';

export function BatchExportButtons({batchId}) {
  const isPaidTier = useIsPaidTier();
  const openPaywall = useOpenPaywall();
  const {exportFile, progressLabel} = useExport();
  if (!isPaidTier) {
    return (
      <Button
        mode="outlined"
        icon="lock-outline"
        label="Export with Pro"
        onPress={() => openPaywall('export')}
      />
    );
  }
  return (
    <>
      <Columns>
        <Button
          mode="outlined"
          label="Export CSV"
          onPress={() => exportFile({kind: 'batchCsv', batchId})}
        />
        <Button
          mode="outlined"
          label="Export PDF"
          onPress={() => exportFile({kind: 'batchPdf', batchId})}
        />
      </Columns>
      <ProgressDialog label={progressLabel} />
    </>
  );
}
