import {PRODUCT_IDS} from '../../src/constants/products';
import {createTestDevice, startApplication} from '../helpers/testDevice';

test.each(['cancel', 'fail', 'offline'])(
  'a purchase in mode %s leaves the entitlement unchanged',
  async mode => {
    const {app, services} = await createTestDevice();
    const entitlement = app.lastEvents.entitlementChanged;
    services.billing.state.mode = mode;
    await Promise.allSettled([
      app.entitlement.purchaseProduct(PRODUCT_IDS.lifetime),
    ]);
    expect(
      (await startApplication(services)).lastEvents.entitlementChanged,
    ).toEqual(entitlement);
  },
);

test('the cached entitlement stands offline, even past its expiry', async () => {
  const {app, services} = await createTestDevice();
  services.clock.advanceDays(60);
  services.billing.state.mode = 'offline';
  await app.entitlement.verifyEntitlement();
  expect(app.entitlement.isPaidTier()).toBe(true);
});

test('an expired subscription lapses once the store says so', async () => {
  const {app, services} = await createTestDevice();
  services.clock.advanceDays(60);
  await app.entitlement.verifyEntitlement();
  expect(app.entitlement.isPaidTier()).toBe(false);
});

test('a slow verification does not undo a later purchase', async () => {
  const {app, services} = await createTestDevice({isPaidTier: false});
  let answerVerification;
  services.billing.currentEntitlements = () =>
    new Promise(resolve => (answerVerification = resolve));
  const verification = app.entitlement.verifyEntitlement();
  await app.entitlement.purchaseProduct(PRODUCT_IDS.annual);
  answerVerification([]);
  await verification;
  expect(app.entitlement.isPaidTier()).toBe(true);
});

test('a purchase stands when it cannot be cached', async () => {
  const {app, services} = await createTestDevice({isPaidTier: false});
  jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));
  await app.entitlement.purchaseProduct(PRODUCT_IDS.annual);
  expect(app.entitlement.isPaidTier()).toBe(true);
});
