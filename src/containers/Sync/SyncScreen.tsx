import { useState, type ReactNode } from 'react';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../models/routes';
import { GetPlusRow } from './components/GetPlusRow';
import { SyncKeySection } from './components/SyncKeySection';
import { SyncKeySheet } from './components/SyncKeySheet';
import { SyncNotices } from './components/SyncNotices';
import { SyncNowButton } from './components/SyncNowButton';
import { SyncSwitchRow } from './components/SyncSwitchRow';
import { useSyncAvailability } from './hooks/useSyncAvailability';

export default function SyncScreen({
  navigation,
}: ScreenProps<'Sync'>): ReactNode {
  const { t } = useTranslation();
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
        {syncOn && (
          <>
            <SyncNotices />
            <SyncNowButton />
            <Text variant='caption' color='muted' className='px-1'>
              {t('sync.privacy')}
            </Text>
            {/* Remounting masks a key that the sheet may replace. */}
            <SyncKeySection key={String(isKeySheetOpen)} />
          </>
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
        {!syncOn && (
          <EmptyState
            title={t('sync.intro.title')}
            message={t('sync.intro.message')}
          />
        )}
      </ScreenScrollView>
      <SyncKeySheet
        isOpen={isKeySheetOpen}
        onClose={() => setIsKeySheetOpen(false)}
      />
    </Screen>
  );
}
