import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { SyncKeyCard } from './SyncKeyCard';

/** The sync key and how to use it. Renders nothing without an accepted key. */
export function SyncKeySection(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices().config;
  const { failure } = useStoreValue(useRuntime().sync.activity);

  if (failure === 'missingKey' || failure === 'changedKey') {
    return null;
  }
  return (
    <Section title={t('sync.key.section')}>
      <SyncKeyCard />
      <Text variant='caption' color='muted' className='px-1'>
        {t(`sync.key.help.${platform}`)}
      </Text>
    </Section>
  );
}
