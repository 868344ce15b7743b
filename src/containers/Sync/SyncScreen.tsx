import { useState, type ReactNode } from 'react';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../models/routes';
import { GetPlusRow } from './components/GetPlusRow';
import { SyncKeyCard } from './components/SyncKeyCard';
import { SyncKeySheet } from './components/SyncKeySheet';
import { SyncNotices } from './components/SyncNotices';
import { SyncNowButton } from './components/SyncNowButton';
import { SyncSwitchRow } from './components/SyncSwitchRow';
import { useSyncAvailability } from './hooks/useSyncAvailability';

export default function SyncScreen({
  navigation,
}: ScreenProps<'Sync'>): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices().config;
  const { isPlus, syncOn } = useSettings();
  const availability = useSyncAvailability();
  const [isKeySheetOpen, setIsKeySheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('sync.devices')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <Card>
          <SyncSwitchRow />
          {!isPlus && <GetPlusRow />}
        </Card>
        <SyncNotices />
        {syncOn && <SyncNowButton />}
        <Text variant='caption' color='muted' className='px-1'>
          {t('sync.privacy')}
        </Text>
        {syncOn && (
          <Section title={t('sync.key.section')}>
            {/* Remounting masks a key that the sheet may replace. */}
            <SyncKeyCard key={String(isKeySheetOpen)} />
            <Text variant='caption' color='muted' className='px-1'>
              {t(`sync.key.help.${platform}`)}
            </Text>
          </Section>
        )}
        {availability === 'available' && (
          <Card>
            <ListRow
              icon={Keyboard}
              title={t('sync.join.title')}
              subtitle={t('sync.join.subtitle')}
              onPress={() => setIsKeySheetOpen(true)}
            />
          </Card>
        )}
      </ScreenScrollView>
      <SyncKeySheet
        isOpen={isKeySheetOpen}
        onClose={() => setIsKeySheetOpen(false)}
      />
    </Screen>
  );
}
