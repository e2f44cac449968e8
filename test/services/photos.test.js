import {getCloudContainer, syncDevice} from '../helpers/syncHelpers';
import {
  addBatch,
  addBurnTest,
  addPhoto,
  createFixture,
} from '../helpers/testDevice';

async function createFixtureWithTestPhoto() {
  const fixture = await createFixture();
  const batch = await addBatch(fixture);
  const photoUri = await addPhoto(fixture);
  const burnTest = await addBurnTest(fixture, batch, {photoUri});
  await syncDevice(fixture);
  return {...fixture, batch, burnTest, photoUri};
}

/** Runs maintenance now, and again with a sync after `dayCount` days. */
async function maintainOverDays(fixture, dayCount) {
  await fixture.app.photos.maintainPhotos();
  fixture.services.clock.advanceDays(dayCount);
  await fixture.app.photos.maintainPhotos();
  await syncDevice(fixture);
}

async function locatePhoto(fixture) {
  return {
    hasFile: await fixture.app.photoFiles.hasFile(fixture.photoUri),
    hasAsset: fixture.photoUri in getCloudContainer(fixture).assets,
  };
}

test('a photo is resized to 1600 px', async () => {
  const fixture = await createFixture();
  const resizeImage = jest.spyOn(fixture.services.imageResizer, 'resizeImage');
  await addPhoto(fixture);
  expect(resizeImage).toHaveBeenCalledWith(
    'file:///picked.heic',
    expect.objectContaining({maxDimension: 1600}),
  );
});

test('a photo is stored by a name relative to the documents directory', async () => {
  const fixture = await createFixture();
  const photoUri = await addPhoto(fixture);
  expect(Object.keys(fixture.services.fileSystem.state)).toEqual([
    `/documents/${photoUri}`,
  ]);
});

test('a referenced photo is never deleted', async () => {
  const fixture = await createFixtureWithTestPhoto();
  await maintainOverDays(fixture, 400);
  expect(await locatePhoto(fixture)).toEqual({hasFile: true, hasAsset: true});
});

test.each([
  [29, true],
  [30, false],
])(
  '%i days after its batch is deleted, a photo is kept: %p',
  async (dayCount, isKept) => {
    const fixture = await createFixtureWithTestPhoto();
    await fixture.app.batches.deleteBatch(fixture.batch.id);
    await maintainOverDays(fixture, dayCount);
    expect(await locatePhoto(fixture)).toEqual({
      hasFile: isKept,
      hasAsset: isKept,
    });
  },
);

test('the 30 days start again after a photo is referenced again', async () => {
  const fixture = await createFixtureWithTestPhoto();
  const {burnTests} = fixture.app;
  await burnTests.deleteBurnTest(fixture.burnTest.id);
  await maintainOverDays(fixture, 20);
  await burnTests.restoreBurnTest(fixture.burnTest.id);
  await maintainOverDays(fixture, 1);
  await burnTests.deleteBurnTest(fixture.burnTest.id);
  await maintainOverDays(fixture, 20);
  expect(await locatePhoto(fixture)).toEqual({hasFile: true, hasAsset: true});
});

test('photos that a backup left out are fetched again', async () => {
  const fixture = await createFixtureWithTestPhoto();
  await fixture.app.photoFiles.deleteAllFiles();
  await maintainOverDays(fixture, 0);
  expect((await locatePhoto(fixture)).hasFile).toBe(true);
});

test('the photo of a discarded form is not uploaded', async () => {
  const fixture = await createFixture();
  await addPhoto(fixture);
  await syncDevice(fixture);
  expect(getCloudContainer(fixture).assets).toEqual({});
});

test('the photo of a burn test whose batch has not arrived is kept', async () => {
  const fixture = await createFixtureWithTestPhoto();
  // Moves the cursor past the batch, so that deleting its row leaves it absent.
  await syncDevice(fixture);
  await fixture.services.database.executeBatch([{sql: 'DELETE FROM batches'}]);
  await maintainOverDays(fixture, 31);
  expect(await locatePhoto(fixture)).toEqual({hasFile: true, hasAsset: true});
});
