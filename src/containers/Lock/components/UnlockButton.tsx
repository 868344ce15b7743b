import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useAppSettingsLink } from '../../../hooks/useAppSettingsLink';
import { useAuthenticationIcon } from '../../../hooks/useAuthenticationIcon';
import { useLock } from '../../../reducers/LockProvider';

export function UnlockButton({
  isFirstRun,
}: {
  isFirstRun: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const openAppSettings = useAppSettingsLink();
  const { authenticationMethod, status, unlockApp } = useLock();
  const icon = useAuthenticationIcon();

  if (authenticationMethod === 'none') {
    return (
      <Button
        label={t('common.openSettings')}
        variant='primaryOnTint'
        onPress={openAppSettings}
      />
    );
  }

  const unlockLabel =
    authenticationMethod === 'passcode'
      ? t('lock.unlockWithPasscode')
      : t('lock.unlock');
  return (
    <Button
      label={isFirstRun ? t('lock.getStarted') : unlockLabel}
      icon={icon}
      variant='primaryOnTint'
      isLoading={status === 'prompting'}
      onPress={unlockApp}
    />
  );
}
