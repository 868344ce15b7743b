import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Text } from '../../../components/Text';
import type { SavedBackup } from '../../../core/backup/saveBackup';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatCounts } from '../backupText';

export function BackupResult({
  counts,
  omittedCount,
  onDone,
}: SavedBackup & { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('backup.savedTitle'));
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          title={t('backup.savedTitle')}
          message={t('backup.savedMessage')}>
          <Text variant='control' className='text-center'>
            {formatCounts(counts)}
          </Text>
          {omittedCount > 0 && (
            <Banner
              title={t('backup.omittedTitle', { count: omittedCount })}
              message={t('backup.omittedMessage')}
            />
          )}
        </EmptyState>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}
