import {PRODUCT_IDS} from '../../src/constants/products';
import {AppError} from '../../src/domain/AppError';

const DAY_MS = 24 * 60 * 60 * 1000;

const PRODUCTS = {
  [PRODUCT_IDS.monthly]: {displayPrice: '$3.99', dayCount: 30},
  [PRODUCT_IDS.annual]: {displayPrice: '$29.99', dayCount: 365},
  [PRODUCT_IDS.lifetime]: {displayPrice: '$69.99', dayCount: null},
};

/**
 * A store in memory. `state.mode` is succeed, cancel, pending, fail, offline or stall.
 * The store account keeps `purchases`; a new install sees them only after a restore.
 */
export function createFakeBilling({clock, state = {}}) {
  Object.assign(state, {
    mode: 'succeed',
    purchases: [],
    isInstallLinked: true,
    ...state,
  });

  async function connectToStore() {
    if (state.mode === 'offline') {
      throw new AppError('storeUnavailable', 'The fake store is offline');
    }
    if (state.mode === 'stall') {
      await new Promise(() => {});
    }
  }

  function listActivePurchases() {
    return state.purchases.filter(
      ({expiresAt}) => expiresAt === null || new Date(expiresAt) > clock.now(),
    );
  }

  function grantPurchase(productId) {
    const {dayCount} = PRODUCTS[productId];
    const expiresAt =
      dayCount &&
      new Date(clock.now().getTime() + dayCount * DAY_MS).toISOString();
    const entitlement = {productId, expiresAt};
    state.purchases = [...state.purchases, entitlement];
    state.isInstallLinked = true;
    return entitlement;
  }

  return {
    state,
    async getProducts(ids) {
      await connectToStore();
      return ids
        .filter(id => id in PRODUCTS)
        .map(id => ({id, displayPrice: PRODUCTS[id].displayPrice}));
    },
    async purchase(productId) {
      await connectToStore();
      if (state.mode === 'fail' || !(productId in PRODUCTS)) {
        throw new AppError(
          'purchaseFailed',
          `The fake store declined ${productId}`,
        );
      }
      if (state.mode === 'succeed') {
        return {status: 'purchased', entitlement: grantPurchase(productId)};
      }
      return {status: state.mode === 'cancel' ? 'cancelled' : 'pending'};
    },
    async restore() {
      await connectToStore();
      state.isInstallLinked = true;
      return listActivePurchases();
    },
    async currentEntitlements() {
      await connectToStore();
      return state.isInstallLinked ? listActivePurchases() : [];
    },
    grantPurchase,
    expirePurchases() {
      const expiresAt = new Date(clock.now().getTime() - 1).toISOString();
      state.purchases = state.purchases.map(purchase => ({
        ...purchase,
        expiresAt,
      }));
    },
    simulateReinstall() {
      state.isInstallLinked = false;
    },
  };
}
