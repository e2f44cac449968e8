import {selectPhotos} from '../../../src/database/queries/photos';
import {hasAllItems} from '../../../src/domain/recipeMaterials';
import {readAllRows} from '../../helpers/syncHelpers';
import {runSimulation} from './simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 25);
const SEEDS = Array.from({length: SEED_COUNT}, (_, index) => index + 1);

async function listProblems({app, services}) {
  const incompleteRecipes = (await app.recipes.listRecipes()).filter(
    detail => !hasAllItems(detail),
  );
  const storedUris = await app.photoFiles.listPhotoUris();
  const missingPhotos = (await selectPhotos(services.database)).filter(
    photo => photo.isReferenced && !storedUris.includes(photo.photoUri),
  );
  return [...incompleteRecipes, ...missingPhotos];
}

// Equality with each record's last write also shows that the devices converge,
// and that a deleted record returns only through a later write.
test.each(SEEDS)(
  'seed %i: every device ends with each record’s last write',
  async seed => {
    const {devices, expectedRows} = await runSimulation(seed);
    for (const device of devices) {
      expect(await readAllRows(device)).toEqual(expectedRows);
      expect(await listProblems(device)).toEqual([]);
      expect(device.app.settings.getSettings().currency).toBe(
        devices[0].app.settings.getSettings().currency,
      );
      device.services.database.close();
    }
  },
);
