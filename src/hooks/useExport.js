import {useState} from 'react';
import {useSnackbar} from '../components/feedback/SnackbarProvider';
import {useEndpoint} from './useEndpoint';

/** Returns `exportFile(request)` and the `progressLabel` to show while the file is written. */
export function useExport() {
  const createExportFile = useEndpoint('createExportFile');
  const shareFile = useEndpoint('shareFile');
  const showSnackbar = useSnackbar();
  const [progressLabel, setProgressLabel] = useState(null);

  async function exportFile(request) {
    const format = request.kind === 'batchPdf' ? 'PDF' : 'CSV';
    setProgressLabel(`Preparing your ${format}…`);
    try {
      const file = await createExportFile(request).finally(() =>
        setProgressLabel(null),
      );
      await shareFile(file);
    } catch (error) {
      if (error.code === 'nothingToExport') {
        showSnackbar('There are no batches to export in this list.');
      } else {
        showSnackbar(`Couldn’t export the ${format}.`, {
          label: 'Try again',
          onPress: () => exportFile(request),
        });
      }
    }
  }

  return {exportFile, progressLabel};
}
