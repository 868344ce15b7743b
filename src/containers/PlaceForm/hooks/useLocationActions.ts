import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components/Button';
import { showErrorToast } from '../../../components/toast';
import type { LocationAccess } from '../../../core/places/getLocationAccess';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import type { PinEditor } from './usePinEditor';

export type LocationNotice =
  Exclude<LocationAccess, 'precise'> | 'noFix' | 'impreciseFix';

type Action = Pick<ButtonProps, 'label' | 'onPress'>;

/** Returns the buttons of each location banner, the primary one first. */
export function useLocationActions({
  search,
  setPin,
}: PinEditor): Record<LocationNotice, Action[]> {
  const { t } = useTranslation();
  const { location, permissions } = useServices();
  const { requestPermission } = usePermission('location');
  const { bestFix } = search;

  function createSystemAction(
    label: string,
    callSystem: () => Promise<unknown>,
  ): Action {
    return {
      label,
      onPress: () =>
        callSystem().catch(() =>
          showErrorToast(t('placeForm.pin.systemFailed')),
        ),
    };
  }

  const allowLocation = createSystemAction(
    t('placeForm.pin.allow'),
    requestPermission,
  );
  const openAppSettings = createSystemAction(t('common.openSettings'), () =>
    permissions.openAppSettings(),
  );
  const openLocationSettings = createSystemAction(
    t('common.openSettings'),
    () => location.openLocationSettings(),
  );
  const retrySearch = {
    label: t('common.tryAgain'),
    onPress: search.startSearch,
  };
  const placeManually = {
    label: t('placeForm.pin.placeManually'),
    onPress: search.stopSearch,
  };
  const fixActions = bestFix
    ? [
        {
          label: t('placeForm.pin.useApproximate'),
          onPress: () => setPin(bestFix),
        },
      ]
    : [];

  return {
    undetermined: [allowLocation],
    denied: [allowLocation, openAppSettings],
    blocked: [openAppSettings],
    off: [openLocationSettings],
    approximate: [openAppSettings, ...fixActions],
    noFix: [retrySearch, placeManually],
    impreciseFix: [...fixActions, placeManually],
  };
}
