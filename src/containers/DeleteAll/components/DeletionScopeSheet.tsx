import type { ReactNode } from 'react';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import type { DeletionScope } from '../../../core/deleteAllData';

export function DeletionScopeSheet({
  isOpen,
  onClose,
  onSelect,
}: SheetProps & { onSelect: (scope: DeletionScope) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <ScreenIntro
        title={t('deleteAll.scope.title')}
        message={t('deleteAll.scope.message')}
      />
      <Card className='border border-border'>
        <ListRow
          icon={Smartphone}
          title={t('deleteAll.scope.thisPhone.title')}
          subtitle={t('deleteAll.scope.thisPhone.subtitle')}
          onPress={() => onSelect('thisPhone')}
        />
        <ListRow
          icon={TabletSmartphone}
          title={t('deleteAll.scope.everyDevice.title')}
          subtitle={t('deleteAll.scope.everyDevice.subtitle')}
          onPress={() => onSelect('everyDevice')}
        />
      </Card>
      <Button
        label={t('common.cancel')}
        variant='secondary'
        onPress={onClose}
      />
    </Sheet>
  );
}
