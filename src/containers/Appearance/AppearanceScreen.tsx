import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import type { ScreenProps } from '../../models/routes';
import { IconPicker } from './components/IconPicker';
import { ThemePicker } from './components/ThemePicker';
import { TintPicker } from './components/TintPicker';

export default function AppearanceScreen({
  navigation,
}: ScreenProps<'Appearance'>): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSettingsUpdate();
  const tintName = t(`appearance.tintNames.id${settings.tintId}`);

  return (
    <Screen>
      <ScreenHeader title={t('appearance.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <Section title={t('appearance.theme')}>
          <ThemePicker
            selectedTheme={settings.theme}
            onSelect={theme => saveSettings({ theme })}
          />
        </Section>
        <Section title={t('appearance.tint', { name: tintName })}>
          <TintPicker
            selectedId={settings.tintId}
            onSelect={tintId => saveSettings({ tintId })}
          />
        </Section>
        <Section title={t('appearance.icon')}>
          <IconPicker />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
