import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStoreValue } from '../../../hooks/useStoreValue';

export function SyncNowButton(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const { failure, progress } = useStoreValue(sync.activity);

  return (
    <Button
      label={t(failure === null ? 'sync.syncNow' : 'common.tryAgain')}
      variant='secondary'
      size='medium'
      isLoading={progress !== null}
      onPress={() => sync.runSync()}
    />
  );
}
