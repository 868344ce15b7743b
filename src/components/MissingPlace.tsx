import type { ReactNode } from 'react';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** The body of a screen whose place has been deleted. */
export function MissingPlace(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('placeDetail.missing.title')}
      message={t('placeDetail.missing.message')}>
      <Button
        label={t('common.done')}
        variant='secondary'
        onPress={navigation.goBack}
      />
    </EmptyState>
  );
}
