import { useState, type ReactNode } from 'react';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { SavedBackup } from '../../core/backup/saveBackup';
import type { ScreenProps } from '../../models/routes';
import { useLock } from '../../reducers/LockProvider';
import { usePlaces } from '../../reducers/PlacesProvider';
import { BackupForm } from './components/BackupForm';
import { BackupResult } from './components/BackupResult';

export default function BackupScreen({
  navigation,
}: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const places = usePlaces();
  const { status } = useLock();
  const [savedBackup, setSavedBackup] = useState<SavedBackup | null>(null);

  function renderContent(): ReactNode {
    if (savedBackup !== null) {
      return <BackupResult {...savedBackup} onDone={navigation.goBack} />;
    }
    // A locked vault reads as empty, and the form must outlast a lock.
    if (places.length > 0 || status !== 'unlocked') {
      return <BackupForm onSaved={setSavedBackup} />;
    }
    return (
      <ScreenScrollView>
        <EmptyState
          icon={Archive}
          title={t('backup.emptyTitle')}
          message={t('backup.emptyMessage')}>
          <Button
            label={t('backup.restore.action')}
            onPress={() => navigation.navigate('Restore')}
          />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}
