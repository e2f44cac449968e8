import {v4 as createUuid} from 'uuid';
import {
  buildAddPhotoStatement,
  buildPhotoStateStatement,
  buildUnreferencedSinceStatement,
  selectPhotos,
} from '../database/queries/photos';

const RESIZE_OPTIONS = {maxDimension: 1600, quality: 80};
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function createPhotoService({
  database,
  imagePicker,
  imageResizer,
  photoFiles,
  clock,
  writer,
  onSyncNeeded,
}) {
  /** Returns the picker's `status`, with the stored `photoUri` if it is 'picked'. */
  async function addPhoto(source) {
    const {status, uri} = await imagePicker.pickImage(source);
    if (status !== 'picked') {
      return {status};
    }
    const photoUri = photoFiles.createPhotoUri(createUuid());
    await photoFiles.importFile(
      await imageResizer.resizeImage(uri, RESIZE_OPTIONS),
      photoUri,
    );
    await database.executeBatch([buildAddPhotoStatement(photoUri, 'local')]);
    return {status, photoUri};
  }

  /** Asks sync for a photo that failed to load, if its file is gone. */
  async function recoverPhoto(photoUri) {
    if (!(await photoFiles.hasFile(photoUri))) {
      await database.executeBatch([
        buildPhotoStateStatement(photoUri, 'missing'),
      ]);
      onSyncNeeded();
    }
  }

  function checkReferencedPhoto({photoUri, state, unreferencedSince}, hasFile) {
    const statements = [];
    if (unreferencedSince !== null) {
      statements.push(buildUnreferencedSinceStatement(photoUri, null));
    }
    if (!hasFile && state !== 'missing') {
      statements.push(buildPhotoStateStatement(photoUri, 'missing'));
    }
    return statements;
  }

  async function checkUnreferencedPhoto({photoUri, state, unreferencedSince}) {
    const now = clock.now();
    if (unreferencedSince === null) {
      return [buildUnreferencedSinceStatement(photoUri, now.toISOString())];
    }
    if (
      state === 'expired' ||
      now - new Date(unreferencedSince) < RETENTION_MS
    ) {
      return [];
    }
    await photoFiles.deleteFile(photoUri);
    return [buildPhotoStateStatement(photoUri, 'expired')];
  }

  /** Deletes photos unreferenced for 30 days, and marks referenced ones whose file is gone. */
  function maintainPhotos() {
    return writer.runExclusive(async () => {
      const photos = await selectPhotos(database);
      const unindexedUris = new Set(await photoFiles.listPhotoUris());
      const statements = [];
      for (const photo of photos) {
        const hasFile = unindexedUris.delete(photo.photoUri);
        statements.push(
          ...(photo.isReferenced
            ? checkReferencedPhoto(photo, hasFile)
            : await checkUnreferencedPhoto(photo)),
        );
      }
      unindexedUris.forEach(photoUri =>
        statements.push(buildAddPhotoStatement(photoUri, 'local')),
      );
      if (statements.length > 0) {
        await database.executeBatch(statements);
        onSyncNeeded();
      }
    });
  }

  return {
    addPhoto,
    recoverPhoto,
    maintainPhotos,
    getImageUri: photoFiles.getImageUri,
  };
}
