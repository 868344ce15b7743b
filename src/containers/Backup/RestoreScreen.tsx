import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../models/routes';

// SKELETON
export default function RestoreScreen({
  navigation,
}: ScreenProps<'Restore'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} onBack={navigation.goBack} />
    </Screen>
  );
}
