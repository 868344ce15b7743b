import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../components/toast';
import { restorePlus } from '../core/billing/entitlement';
import { useRuntime } from './useRuntime';
import { useServices } from './useServices';

export type RestoreFailure = 'nothingToRestore' | 'unavailable';

export interface PurchaseRestore {
  isRestoring: boolean;
  restorePurchase: () => void;
}

export function usePurchaseRestore(
  onFailure: (failure: RestoreFailure) => void,
): PurchaseRestore {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { settings } = useRuntime();
  const { isPending, mutate } = useMutation({
    mutationFn: () => restorePlus(billing, settings),
    onSuccess: isOwned =>
      isOwned
        ? showSuccessToast(t('upgrade.restored'))
        : onFailure('nothingToRestore'),
    onError: () => onFailure('unavailable'),
  });
  return { isRestoring: isPending, restorePurchase: mutate };
}
