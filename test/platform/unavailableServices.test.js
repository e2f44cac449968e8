import {createUnavailableBilling} from '../../src/platform/unavailableBilling';
import {createUnavailableSyncTransport} from '../../src/platform/unavailableSyncTransport';

test.each(['getProducts', 'purchase', 'restore', 'currentEntitlements'])(
  'billing.%s reports the store as unavailable',
  async method => {
    await expect(createUnavailableBilling()[method]()).rejects.toMatchObject({
      name: 'AppError',
      code: 'storeUnavailable',
    });
  },
);

test('syncTransport has no account id', async () => {
  await expect(
    createUnavailableSyncTransport().getAccountId(),
  ).resolves.toBeNull();
});

test.each([
  'push',
  'pull',
  'putAsset',
  'getAsset',
  'deleteAsset',
  'listAssets',
])('syncTransport.%s reports that there is no account', async method => {
  await expect(
    createUnavailableSyncTransport()[method](),
  ).rejects.toMatchObject({name: 'AppError', code: 'noAccount'});
});
