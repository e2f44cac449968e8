import {useRef, useState} from 'react';
import {useEndpoint} from './useEndpoint';

const OUTCOME_NOTICES = {
  cancelled: {
    tone: 'gray',
    message: 'Purchase cancelled. You haven’t been charged.',
  },
  pending: {
    tone: 'blue',
    message:
      'Your purchase is waiting for approval. Pro unlocks once the store confirms it.',
  },
  nothingToRestore: {
    tone: 'gray',
    message: 'No purchase to restore was found for this store account.',
  },
  storeUnavailable: {
    tone: 'red',
    message: 'Couldn’t reach the store. Check your connection and try again.',
  },
  purchaseFailed: {
    tone: 'red',
    message: 'The purchase didn’t go through, and your plan hasn’t changed.',
  },
  restoreFailed: {
    tone: 'red',
    message: 'Couldn’t restore your purchases. Try again.',
  },
};

/**
 * Runs one store request at a time. The optional `onUnlocked()` follows a success, and
 * `onNotice({tone, message})` any other outcome.
 */
export function usePurchases({onUnlocked, onNotice}) {
  const purchaseProduct = useEndpoint('purchaseProduct');
  const restorePurchases = useEndpoint('restorePurchases');
  const [activeRequest, setActiveRequest] = useState(null);
  const isBusyRef = useRef(false);

  async function runRequest(requestName, getOutcome) {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setActiveRequest(requestName);
    const outcome = await getOutcome().catch(error =>
      error.code === 'storeUnavailable' ? error.code : `${requestName}Failed`,
    );
    isBusyRef.current = false;
    setActiveRequest(null);
    if (outcome === 'purchased') {
      onUnlocked?.();
    } else {
      onNotice(OUTCOME_NOTICES[outcome]);
    }
  }

  return {
    activeRequest,
    startPurchase: productId =>
      runRequest('purchase', () => purchaseProduct(productId)),
    startRestore: () =>
      runRequest('restore', async () =>
        (await restorePurchases()) ? 'purchased' : 'nothingToRestore',
      ),
  };
}
