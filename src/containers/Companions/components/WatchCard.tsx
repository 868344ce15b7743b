import type { ReactNode } from 'react';
import { View } from 'react-native';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useAuthentication } from '../../../hooks/useAuthentication';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';
import { WatchPreview } from './WatchPreview';
import { WatchStatusRow } from './WatchStatusRow';

export function WatchCard(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useSettingsUpdate();
  const { isWatchEnabled } = useSettings();
  const { ensureRecentAuthentication } = useAuthentication();

  async function saveSetting(isOn: boolean): Promise<void> {
    const promptTitle = t('companions.watch.promptTitle');
    if (isOn && !(await ensureRecentAuthentication(promptTitle))) {
      return;
    }
    await updateSettings({ isWatchEnabled: isOn });
  }

  return (
    <Card>
      <SwitchRow
        icon={Watch}
        title={t('companions.watch.switch')}
        subtitle={t('companions.watch.disclosure')}
        isOn={isWatchEnabled}
        onChange={saveSetting}
      />
      {isWatchEnabled && <WatchStatusRow />}
      <View className='gap-3 p-3.5'>
        <WatchPreview />
        <Text variant='caption' color='muted'>
          {t('companions.watch.safety')}
        </Text>
      </View>
    </Card>
  );
}
