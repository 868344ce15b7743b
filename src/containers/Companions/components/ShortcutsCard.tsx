import type { ReactNode } from 'react';
import { View } from 'react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useServices } from '../../../hooks/useServices';
import { useSettings, useSettingsUpdate } from '../../../hooks/useSettings';
import { usePlaces } from '../../../reducers/PlacesProvider';

export function ShortcutsCard(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices().config;
  const updateSettings = useSettingsUpdate();
  const { areShortcutsEnabled } = useSettings();
  const exampleName = usePlaces()[0]?.name ?? t('categories.home');

  return (
    <Card>
      <SwitchRow
        icon={Mic}
        title={t('companions.shortcuts.switch')}
        subtitle={t(`companions.shortcuts.disclosure.${platform}`)}
        isOn={areShortcutsEnabled}
        onChange={isOn => updateSettings({ areShortcutsEnabled: isOn })}
      />
      {areShortcutsEnabled && (
        <View className='gap-2.5 p-3.5'>
          <Banner
            tone='tint'
            icon={AudioLines}
            title={t('companions.shortcuts.phrase', { name: exampleName })}
            message={t(`companions.shortcuts.instructions.${platform}`)}
          />
          <Text variant='caption' color='muted'>
            {t('companions.shortcuts.safety')}
          </Text>
        </View>
      )}
    </Card>
  );
}
