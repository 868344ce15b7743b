import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import type { ScreenProps } from '../../models/routes';
import { THEME_PREFERENCES } from '../../models/settings';
import { IconPicker } from './components/IconPicker';
import { TintPicker } from './components/TintPicker';

export default function AppearanceScreen({
  navigation,
}: ScreenProps<'Appearance'>): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const tintName = t(`appearance.tintNames.id${settings.tintId}`);

  return (
    <Screen>
      <ScreenHeader title={t('appearance.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <Section title={t('appearance.theme')}>
          <SegmentedControl
            role='radio'
            values={THEME_PREFERENCES}
            getLabel={theme => t(`appearance.themes.${theme}`)}
            selectedValue={settings.theme}
            onSelect={theme => updateSettings({ theme })}
          />
        </Section>
        <Section title={t('appearance.selectedTint', { name: tintName })}>
          <TintPicker
            selectedId={settings.tintId}
            onSelect={tintId => updateSettings({ tintId })}
          />
        </Section>
        <Section title={t('appearance.icon')}>
          <IconPicker />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
