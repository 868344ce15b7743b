import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { Purchase } from '../hooks/usePurchase';

export function PurchaseButtons({
  purchase,
}: {
  purchase: Purchase;
}): ReactNode {
  const { t } = useTranslation();
  const { price, isBuying, isRestoring } = purchase;
  const priceLabel =
    price === undefined
      ? t('upgrade.loadingPrice')
      : t('upgrade.buy', { price });

  return (
    <>
      {purchase.isStoreUnavailable ? (
        <Button label={t('common.tryAgain')} onPress={purchase.reloadPrice} />
      ) : (
        <Button
          label={isBuying ? t('upgrade.waiting') : priceLabel}
          isLoading={price === undefined || isBuying}
          isDisabled={isRestoring}
          onPress={purchase.startPurchase}
        />
      )}
      <Button
        label={t('upgrade.restore')}
        variant='plain'
        size='medium'
        isLoading={isRestoring}
        isDisabled={isBuying}
        onPress={purchase.restorePurchase}
      />
    </>
  );
}
