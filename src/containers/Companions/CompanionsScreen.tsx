import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../models/routes';
import { ShortcutsCard } from './components/ShortcutsCard';
import { WatchCard } from './components/WatchCard';
import { WidgetCard } from './components/WidgetCard';

export default function CompanionsScreen({
  navigation,
}: ScreenProps<'Companions'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('companions.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <Section title={t('companions.shortcuts.title')}>
          <ShortcutsCard />
        </Section>
        <Section title={t('companions.widget.title')}>
          <WidgetCard />
        </Section>
        <Section title={t('companions.watch.title')}>
          <WatchCard />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
