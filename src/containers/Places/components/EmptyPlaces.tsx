import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { SyncStatusBanner } from '../../Sync/SyncStatusBanner';
import { useSyncRefresh } from '../../Sync/useSyncRefresh';
import { DamagedRecordsBanner } from './DamagedRecordsBanner';

export function EmptyPlaces({
  onQuickAdd,
}: {
  onQuickAdd: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { refreshing = false, onRefresh } = useSyncRefresh();

  return (
    <ScreenScrollView
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
        )
      }>
      <DamagedRecordsBanner />
      <SyncStatusBanner />
      <EmptyState
        title={t('places.empty.title')}
        message={t('places.empty.message')}>
        <Button
          label={t('places.add')}
          icon={Plus}
          onPress={() => navigation.navigate('AddPlace')}
        />
        <Button
          label={t('places.quickAdd')}
          accessibilityLabel={t('places.empty.quickAddLabel')}
          icon={Zap}
          variant='secondary'
          onPress={onQuickAdd}
        />
        <View className='flex-row flex-wrap justify-center'>
          <Button
            label={t('places.empty.importNotes')}
            icon={FileText}
            variant='plain'
            size='medium'
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            label={t('places.empty.restoreBackup')}
            icon={ArchiveRestore}
            variant='plain'
            size='medium'
            onPress={() => navigation.navigate('Restore')}
          />
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}
