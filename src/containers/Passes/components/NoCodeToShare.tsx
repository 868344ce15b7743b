import type { ReactNode } from 'react';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function NoCodeToShare({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={TicketX}
      title={t('passes.share.noCodes.title')}
      message={t('passes.share.noCodes.message')}>
      <Button
        label={t('passes.share.noCodes.action')}
        onPress={() =>
          navigation.navigate('EditPlace', { placeId, section: 'codes' })
        }
      />
    </EmptyState>
  );
}
