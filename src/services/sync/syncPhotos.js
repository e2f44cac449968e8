import {
  buildDeletePhotoStatement,
  buildPhotoStateStatement,
  selectPhotos,
  selectPhotoUris,
} from '../../database/queries/photos';

function commitStatement(run, statement) {
  return run.commit(() => run.database.executeBatch([statement]));
}

export function listPendingUploads(database) {
  return selectPhotoUris(database, {state: 'local', isReferenced: true});
}

async function uploadPhotos(run) {
  const {database, transport, photoFiles} = run;
  for (const photoUri of await listPendingUploads(database)) {
    const hasFile = await photoFiles.hasFile(photoUri);
    if (hasFile) {
      await transport.putAsset(photoUri, await photoFiles.readBase64(photoUri));
    }
    await commitStatement(
      run,
      buildPhotoStateStatement(photoUri, hasFile ? 'synced' : 'missing'),
    );
  }
}

/** A photo that the cloud lacks stays missing: its device may not have uploaded it yet. */
async function downloadPhotos(run) {
  const {database, transport, photoFiles} = run;
  for (const photoUri of await selectPhotoUris(database, {
    state: 'missing',
    isReferenced: true,
  })) {
    const base64 = await transport.getAsset(photoUri);
    if (base64 !== null) {
      await run.commit(async () => {
        await photoFiles.writeBase64(photoUri, base64);
        await database.executeBatch([
          buildPhotoStateStatement(photoUri, 'synced'),
        ]);
      });
      run.onPhotoDownloaded();
    }
  }
}

async function deleteExpiredAssets(run) {
  for (const photoUri of await selectPhotoUris(run.database, {
    state: 'expired',
    isReferenced: false,
  })) {
    await run.transport.deleteAsset(photoUri);
    await commitStatement(run, buildDeletePhotoStatement(photoUri));
  }
}

/** Runs after a complete pull, so that references are current. */
export async function syncPhotos(run) {
  await uploadPhotos(run);
  await downloadPhotos(run);
  await deleteExpiredAssets(run);
}

/** Deletes the assets stored before `cutoff`, except those of records edited since. */
export async function eraseAssets(run, cutoff) {
  const photos = await selectPhotos(run.database);
  const referencedUris = new Set(
    photos.filter(photo => photo.isReferenced).map(photo => photo.photoUri),
  );
  for (const {id, storedAt} of await run.transport.listAssets()) {
    if (storedAt < cutoff && !referencedUris.has(id)) {
      await run.transport.deleteAsset(id);
    }
  }
}
