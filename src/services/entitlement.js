import {PRODUCT_IDS} from '../constants/products';
import {AppError} from '../domain/AppError';

const STORAGE_KEY = 'entitlement.v1';
const NO_ENTITLEMENT = {
  productId: null,
  active: false,
  expiresAt: null,
  lastVerified: null,
};
const LONGEST_ACCESS_FIRST = [
  PRODUCT_IDS.lifetime,
  PRODUCT_IDS.annual,
  PRODUCT_IDS.monthly,
];

function findLongestAccess(storeEntitlements) {
  return LONGEST_ACCESS_FIRST.map(productId =>
    storeEntitlements.find(entry => entry.productId === productId),
  ).find(Boolean);
}

/** Caches the paid tier. Only a successful answer from the store changes it. */
export function createEntitlementService({
  billing,
  keyValueStore,
  clock,
  reportError,
  onChange,
}) {
  let entitlement = NO_ENTITLEMENT;

  async function loadEntitlement() {
    entitlement = {
      ...NO_ENTITLEMENT,
      ...JSON.parse(await keyValueStore.getItem(STORAGE_KEY)),
    };
    onChange(entitlement);
  }

  async function applyStoreAnswer(storeEntitlements) {
    const access = findLongestAccess(storeEntitlements);
    entitlement = {
      productId: access?.productId ?? null,
      active: Boolean(access),
      expiresAt: access?.expiresAt ?? null,
      lastVerified: clock.now().toISOString(),
    };
    onChange(entitlement);
    // The purchase stands if caching fails; the next verification caches it.
    await keyValueStore
      .setItem(STORAGE_KEY, JSON.stringify(entitlement))
      .catch(error => reportError(error, 'entitlement'));
  }

  async function verifyEntitlement() {
    const entitlementAtRequest = entitlement;
    try {
      const storeEntitlements = await billing.currentEntitlements();
      // A purchase or restore that finished meanwhile is the later answer.
      if (entitlement === entitlementAtRequest) {
        await applyStoreAnswer(storeEntitlements);
      }
    } catch (error) {
      reportError(error, 'entitlement');
    }
  }

  /** Returns 'purchased', 'cancelled' or 'pending'. */
  async function purchaseProduct(productId) {
    const result = await billing.purchase(productId);
    if (result.status === 'purchased') {
      await applyStoreAnswer([result.entitlement]);
    }
    return result.status;
  }

  /** Returns whether the paid tier is active afterwards. */
  async function restorePurchases() {
    await applyStoreAnswer(await billing.restore());
    return entitlement.active;
  }

  async function listProducts() {
    const productIds = Object.values(PRODUCT_IDS);
    const products = await billing.getProducts(productIds);
    if (products.length === 0) {
      throw new AppError(
        'storeUnavailable',
        'billing.getProducts returned no product',
      );
    }
    return productIds.flatMap(id =>
      products.filter(product => product.id === id),
    );
  }

  function assertPaidTier() {
    if (!entitlement.active) {
      throw new AppError(
        'paidTierRequired',
        'The operation requires an active entitlement',
      );
    }
  }

  return {
    loadEntitlement,
    verifyEntitlement,
    purchaseProduct,
    restorePurchases,
    listProducts,
    assertPaidTier,
    isPaidTier: () => entitlement.active,
  };
}
