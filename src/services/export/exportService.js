import {mapBatches} from '../../database/queries/batches';
import {AppError} from '../../domain/AppError';
import {toCalendarDate} from '../../domain/dates';
import {createFormatter} from '../../domain/formatter';
import {createCsvRow, serializeCsv} from './batchCsv';
import {renderBatchSheet} from './batchSheet';

const MAX_FILE_STEM_LENGTH = 40;

function getBatchFileStem({recipeName, pourDate}) {
  const words = recipeName.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [
    'Batch',
  ];
  return `${Array.from(words.join('-')).slice(0, MAX_FILE_STEM_LENGTH).join('')}-${pourDate}`;
}

/** Each `create…` function writes a file and returns the argument of `shareSheet.shareFile`. */
export function createExportService(dependencies) {
  const {
    database,
    fileSystem,
    pdfRenderer,
    locale,
    clock,
    settings,
    entitlement,
    batches,
    photoFiles,
  } = dependencies;
  const exportDirectory = `${fileSystem.cacheDirectory}/exports`;

  function createFormatContext(currency = settings.getSettings().currency) {
    const today = toCalendarDate(clock.now());
    const {weightUnit} = settings.getSettings();
    return {
      today,
      formatter: createFormatter({
        locale: locale.getLocale(),
        currency,
        weightUnit,
        today,
      }),
    };
  }

  async function prepareFile(fileName, mimeType) {
    await fileSystem.makeDirectory(exportDirectory);
    return {path: `${exportDirectory}/${fileName}`, mimeType, title: fileName};
  }

  async function writeCsv(fileStem, rows, formatter) {
    const file = await prepareFile(`${fileStem}.csv`, 'text/csv');
    await fileSystem.writeFile(
      file.path,
      serializeCsv(rows, formatter),
      'utf8',
    );
    return file;
  }

  async function requireBatchDetail(id) {
    const detail = await batches.getBatchDetail(id);
    if (!detail) {
      throw new AppError('notFound', `No live batch has id ${id}`);
    }
    return detail;
  }

  async function readPhotos(records) {
    const photos = new Map();
    for (const {photoUri} of records) {
      if (photoUri !== null && (await photoFiles.hasFile(photoUri))) {
        photos.set(photoUri, await photoFiles.readBase64(photoUri));
      }
    }
    return photos;
  }

  async function createListCsv({status}) {
    const context = createFormatContext();
    const filter = {status, today: context.today, includeNotes: true};
    const rows = await mapBatches(database, filter, batch =>
      createCsvRow(batch, context),
    );
    if (rows.length === 0) {
      throw new AppError(
        'nothingToExport',
        `No batch matches status ${status}`,
      );
    }
    const label = status === 'all' ? 'batches' : `${status}-batches`;
    return writeCsv(
      `Pourbook-${label}-${context.today}`,
      rows,
      context.formatter,
    );
  }

  async function createBatchCsv({batchId}) {
    const {batch} = await requireBatchDetail(batchId);
    const context = createFormatContext();
    return writeCsv(
      getBatchFileStem(batch),
      [createCsvRow(batch, context)],
      context.formatter,
    );
  }

  async function createBatchPdf({batchId}) {
    const {batch, burnTests} = await requireBatchDetail(batchId);
    const photos = await readPhotos([batch, ...burnTests]);
    const html = renderBatchSheet({
      batch,
      burnTests,
      photos,
      ...createFormatContext(batch.currency),
    });
    const file = await prepareFile(
      `${getBatchFileStem(batch)}.pdf`,
      'application/pdf',
    );
    await fileSystem.moveFile(await pdfRenderer.renderPdf(html), file.path);
    return file;
  }

  const fileCreators = {
    listCsv: createListCsv,
    batchCsv: createBatchCsv,
    batchPdf: createBatchPdf,
  };

  /** `request` is `{kind: 'listCsv', status}` or `{kind: 'batchCsv' | 'batchPdf', batchId}`. */
  async function createExportFile(request) {
    entitlement.assertPaidTier();
    return fileCreators[request.kind](request);
  }

  return {
    createExportFile,
    deleteExports: () => fileSystem.deletePath(exportDirectory),
  };
}
