import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/toast';
import { useServices } from './useServices';

/** Returns a function that opens the app's system settings and never rejects. */
export function useAppSettingsLink(): () => Promise<void> {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return () =>
    permissions
      .openAppSettings()
      .catch(() => showErrorToast(t('common.openSettingsFailed')));
}
