import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import { useStoreValue } from '../../../hooks/useStoreValue';

export function DamagedRecordsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { vault } = useRuntime();
  const count = useStoreValue({
    getValue: () => vault.countDamagedRecords(),
    subscribe: vault.subscribe,
  });

  if (count === 0) {
    return null;
  }
  return (
    <Banner
      title={t('places.damaged.title', { count })}
      message={t('places.damaged.message')}
      actions={[
        {
          label: t('places.damaged.action'),
          onPress: () => navigation.navigate('Restore'),
        },
      ]}
    />
  );
}
