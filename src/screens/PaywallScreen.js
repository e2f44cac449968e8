import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Notice} from '../components/feedback/Notice';
import {useSnackbar} from '../components/feedback/SnackbarProvider';
import {LoadingState} from '../components/feedback/states';
import {Caption} from '../components/layout/AppText';
import {Button, TextButton} from '../components/layout/buttons';
import {Stack} from '../components/layout/Columns';
import {ScrollContent} from '../components/layout/lists';
import {StackScreen} from '../components/layout/Screen';
import {PlanOption} from '../components/tier/PlanOption';
import {ProBenefits} from '../components/tier/ProBenefits';
import {PLANS} from '../constants/products';
import {usePurchases} from '../hooks/usePurchases';
import {useIsPaidTier} from '../hooks/useTier';
import {useCloseWithResult} from '../navigation/screenResults';
import {useGetProductsQuery} from '../store/deviceApi';

function getPurchaseLabel({id, displayPrice}) {
  const {period} = PLANS[id];
  return period
    ? `Subscribe for ${displayPrice} a ${period}`
    : `Buy for ${displayPrice}`;
}

export function PaywallScreen({route}) {
  const closeWithResult = useCloseWithResult();
  const showSnackbar = useSnackbar();
  const isPaidTier = useIsPaidTier();
  const {
    data: products = [],
    isFetching,
    isError,
    refetch,
  } = useGetProductsQuery();
  const [selectedId, setSelectedId] = useState(null);
  const [notice, setNotice] = useState(null);
  const {activeRequest, startPurchase, startRestore} = usePurchases({
    onNotice: setNotice,
  });
  const selectedProduct =
    products.find(product => product.id === selectedId) ?? products[0];

  // Follows the entitlement, so a pending purchase that is approved later closes the paywall too.
  useEffect(() => {
    if (isPaidTier) {
      showSnackbar('Pourbook Pro is active. Thank you!');
      closeWithResult();
    }
  }, [isPaidTier, showSnackbar, closeWithResult]);

  const footer = (
    <>
      {notice && !activeRequest && <Notice {...notice} />}
      {selectedProduct ? (
        <Button
          label={
            activeRequest === 'purchase'
              ? 'Waiting for the store…'
              : getPurchaseLabel(selectedProduct)
          }
          isBusy={activeRequest === 'purchase'}
          isDisabled={activeRequest === 'restore'}
          onPress={() => startPurchase(selectedProduct.id)}
        />
      ) : (
        <Button
          label={isFetching ? 'Loading plans…' : 'Try again'}
          isDisabled={isFetching}
          onPress={refetch}
        />
      )}
    </>
  );

  return (
    <StackScreen
      isModal
      footer={footer}
      actions={
        <TextButton
          label={activeRequest === 'restore' ? 'Restoring…' : 'Restore'}
          style={styles.restore}
          onPress={startRestore}
        />
      }>
      <ScrollContent>
        <Stack>
          <ProBenefits reason={route.params.reason} />
          {isFetching && (
            <LoadingState label="Getting prices from the store…" />
          )}
          {isError && !isFetching && (
            <Notice
              tone="gray"
              icon="store-off-outline"
              message="The store isn’t available right now, so plans can’t be shown. Everything on the free plan keeps working."
            />
          )}
          {products.map(product => (
            <PlanOption
              key={product.id}
              product={product}
              isSelected={product === selectedProduct}
              isDisabled={activeRequest !== null}
              onSelect={() => setSelectedId(product.id)}
            />
          ))}
          {selectedProduct && (
            <Caption style={styles.terms}>
              Subscriptions renew until you cancel in your store account.
            </Caption>
          )}
        </Stack>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  restore: {paddingHorizontal: 10},
  terms: {paddingHorizontal: 16, textAlign: 'center'},
});
