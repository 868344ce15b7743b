import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../models/routes';

// SKELETON
export default function CompanionsScreen({
  navigation,
}: ScreenProps<'Companions'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('companions.title')} onBack={navigation.goBack} />
    </Screen>
  );
}
