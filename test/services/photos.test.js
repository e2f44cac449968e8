import {getCloudContainer, syncDevice} from '../helpers/syncHelpers';
import {
  addBatch,
  addBurnTest,
  addPhoto,
  createStudio,
} from '../helpers/testDevice';

async function createStudioWithTestPhoto() {
  const studio = await createStudio();
  const batch = await addBatch(studio);
  const photoUri = await addPhoto(studio);
  const burnTest = await addBurnTest(studio, batch, {photoUri});
  await syncDevice(studio);
  return {...studio, batch, burnTest, photoUri};
}

/** Runs maintenance now, and again with a sync after `dayCount` days. */
async function maintainOverDays(studio, dayCount) {
  await studio.app.photos.maintainPhotos();
  studio.services.clock.advanceDays(dayCount);
  await studio.app.photos.maintainPhotos();
  await syncDevice(studio);
}

async function locatePhoto(studio) {
  return {
    hasFile: await studio.app.photoFiles.hasFile(studio.photoUri),
    hasAsset: studio.photoUri in getCloudContainer(studio).assets,
  };
}

test('a photo is resized to 1600 px and stored by a relative name', async () => {
  const studio = await createStudio();
  const resizeImage = jest.spyOn(studio.services.imageResizer, 'resizeImage');
  const photoUri = await addPhoto(studio);
  expect(resizeImage).toHaveBeenCalledWith(
    'file:///picked.heic',
    expect.objectContaining({maxDimension: 1600}),
  );
  expect(Object.keys(studio.services.fileSystem.state)).toEqual([
    `/documents/${photoUri}`,
  ]);
});

test('a referenced photo is never deleted', async () => {
  const studio = await createStudioWithTestPhoto();
  await maintainOverDays(studio, 400);
  expect(await locatePhoto(studio)).toEqual({hasFile: true, hasAsset: true});
});

test.each([
  [29, true],
  [30, false],
])(
  '%i days after its batch is deleted, a photo is kept: %p',
  async (dayCount, isKept) => {
    const studio = await createStudioWithTestPhoto();
    await studio.app.batches.deleteBatch(studio.batch.id);
    await maintainOverDays(studio, dayCount);
    expect(await locatePhoto(studio)).toEqual({
      hasFile: isKept,
      hasAsset: isKept,
    });
  },
);

test('the 30 days start again after a photo is referenced again', async () => {
  const studio = await createStudioWithTestPhoto();
  const {burnTests} = studio.app;
  await burnTests.deleteBurnTest(studio.burnTest.id);
  await maintainOverDays(studio, 20);
  await burnTests.restoreBurnTest(studio.burnTest.id);
  await maintainOverDays(studio, 1);
  await burnTests.deleteBurnTest(studio.burnTest.id);
  await maintainOverDays(studio, 20);
  expect(await locatePhoto(studio)).toEqual({hasFile: true, hasAsset: true});
});

test('photos that a backup left out are fetched again', async () => {
  const studio = await createStudioWithTestPhoto();
  await studio.app.photoFiles.deleteAllFiles();
  await maintainOverDays(studio, 0);
  expect((await locatePhoto(studio)).hasFile).toBe(true);
});

test('the photo of a discarded form is not uploaded', async () => {
  const studio = await createStudio();
  await addPhoto(studio);
  await syncDevice(studio);
  expect(getCloudContainer(studio).assets).toEqual({});
});

test('the photo of a burn test whose batch has not arrived is kept', async () => {
  const studio = await createStudioWithTestPhoto();
  // Moves the cursor past the batch, so that deleting its row leaves it absent.
  await syncDevice(studio);
  await studio.services.database.executeBatch([{sql: 'DELETE FROM batches'}]);
  await maintainOverDays(studio, 31);
  expect(await locatePhoto(studio)).toEqual({hasFile: true, hasAsset: true});
});
