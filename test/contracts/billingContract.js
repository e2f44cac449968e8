import {PRODUCT_IDS} from '../../src/constants/products';

/**
 * What any Billing must do. `createHarness()` returns `{billing, setMode, expirePurchases,
 * simulateReinstall}` for a store account without purchases; `setMode` takes cancel, fail or offline.
 */
export function describeBillingContract(createHarness) {
  const PRODUCT_ID_LIST = Object.values(PRODUCT_IDS);
  let harness;
  let billing;

  beforeEach(async () => {
    harness = await createHarness();
    billing = harness.billing;
  });

  test('getProducts gives a display price for each known id, and omits unknown ids', async () => {
    const products = await billing.getProducts([...PRODUCT_ID_LIST, 'unknown']);
    expect(products).toHaveLength(PRODUCT_ID_LIST.length);
    expect(products).toEqual(
      expect.arrayContaining(
        PRODUCT_ID_LIST.map(id => ({id, displayPrice: expect.any(String)})),
      ),
    );
  });

  test.each([
    [PRODUCT_IDS.monthly, expect.any(String)],
    [PRODUCT_IDS.lifetime, null],
  ])(
    'purchase of %s resolves with its entitlement',
    async (productId, expiresAt) => {
      expect(await billing.purchase(productId)).toEqual({
        status: 'purchased',
        entitlement: {productId, expiresAt},
      });
    },
  );

  test('currentEntitlements includes a purchase', async () => {
    const {entitlement} = await billing.purchase(PRODUCT_IDS.annual);
    expect(await billing.currentEntitlements()).toEqual([entitlement]);
  });

  test('a cancelled purchase resolves and grants nothing', async () => {
    harness.setMode('cancel');
    expect(await billing.purchase(PRODUCT_IDS.annual)).toEqual({
      status: 'cancelled',
    });
    expect(await billing.currentEntitlements()).toEqual([]);
  });

  test('a failed purchase rejects and grants nothing', async () => {
    harness.setMode('fail');
    await expect(billing.purchase(PRODUCT_IDS.annual)).rejects.toMatchObject({
      code: 'purchaseFailed',
    });
    expect(await billing.currentEntitlements()).toEqual([]);
  });

  test('an expired subscription is not listed', async () => {
    await billing.purchase(PRODUCT_IDS.monthly);
    harness.expirePurchases();
    expect([
      await billing.currentEntitlements(),
      await billing.restore(),
    ]).toEqual([[], []]);
  });

  test('restore finds a purchase after a reinstall', async () => {
    const {entitlement} = await billing.purchase(PRODUCT_IDS.lifetime);
    harness.simulateReinstall();
    expect(await billing.restore()).toEqual([entitlement]);
  });

  test.each([
    ['getProducts', PRODUCT_ID_LIST],
    ['purchase', PRODUCT_IDS.annual],
    ['restore', undefined],
    ['currentEntitlements', undefined],
  ])(
    'offline, %s rejects instead of answering with nothing',
    async (methodName, argument) => {
      harness.setMode('offline');
      await expect(billing[methodName](argument)).rejects.toMatchObject({
        code: 'storeUnavailable',
      });
    },
  );
}
