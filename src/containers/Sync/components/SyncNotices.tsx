import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { listSkippedRevisions } from '../../../core/sync/syncStatus';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { SyncFailureBanner } from './SyncFailureBanner';

/** Explains why the last run failed, or what it had to skip. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const { failure, report } = useStoreValue(useRuntime().sync.activity);
  const skippedCount = report ? listSkippedRevisions(report).length : 0;
  const damagedPhotoCount = report?.damagedPhotoCount ?? 0;

  return (
    <>
      {failure && <SyncFailureBanner failure={failure} />}
      {skippedCount > 0 && (
        <Banner
          title={t('sync.unreadable.title', { count: skippedCount })}
          message={t('sync.unreadable.message')}
        />
      )}
      {damagedPhotoCount > 0 && (
        <Banner
          title={t('sync.damagedPhotos.title', { count: damagedPhotoCount })}
          message={t('sync.damagedPhotos.message')}
        />
      )}
    </>
  );
}
