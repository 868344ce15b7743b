import { useState } from 'react';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../../components/toast';
import { buyPlus } from '../../../core/billing/entitlement';
import {
  usePurchaseRestore,
  type PurchaseRestore,
  type RestoreFailure,
} from '../../../hooks/usePurchaseRestore';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';

export type PurchaseNotice =
  'pending' | 'cancelled' | 'failed' | RestoreFailure;

export interface Purchase extends PurchaseRestore {
  /** Undefined while loading and when the store is unavailable. */
  price: string | undefined;
  isStoreUnavailable: boolean;
  isBuying: boolean;
  notice: PurchaseNotice | null;
  reloadPrice: () => void;
  startPurchase: () => void;
}

export function usePurchase(): Purchase {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { settings } = useRuntime();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  const price = useQuery({
    queryKey: ['price'],
    queryFn: () => billing.getPrice(),
  });
  const purchase = useMutation({
    mutationFn: () => buyPlus(billing, settings),
    onMutate: () => setNotice(null),
    onSuccess: result =>
      result === 'purchased'
        ? showSuccessToast(t('upgrade.activated'))
        : setNotice(result),
    onError: () => setNotice('failed'),
  });

  return {
    ...usePurchaseRestore(setNotice),
    price: price.data,
    isStoreUnavailable: price.isError,
    isBuying: purchase.isPending,
    notice: notice ?? (price.isError ? 'unavailable' : null),
    reloadPrice: () => {
      setNotice(null);
      price.refetch();
    },
    startPurchase: purchase.mutate,
  };
}
