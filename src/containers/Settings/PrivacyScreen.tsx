import type { ReactNode } from 'react';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../models/routes';

const SECTIONS = [
  {
    name: 'onPhone',
    topics: [
      { name: 'encryption', icon: Lock },
      { name: 'location', icon: MapPin },
      { name: 'reminders', icon: Bell },
    ],
  },
  {
    name: 'optional',
    topics: [
      { name: 'passes', icon: Ticket },
      { name: 'sync', icon: RefreshCw },
      { name: 'shortcuts', icon: Mic },
    ],
  },
  {
    name: 'others',
    topics: [
      { name: 'maps', icon: MapIcon },
      { name: 'purchases', icon: CreditCard },
    ],
  },
] as const;

export default function PrivacyScreen({
  navigation,
}: ScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <ScreenIntro
          title={t('privacy.heading')}
          message={t('privacy.message')}
        />
        {SECTIONS.map(section => (
          <Section
            key={section.name}
            title={t(`privacy.sections.${section.name}`)}>
            <Card>
              {section.topics.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  tone='tint'
                  title={t(`privacy.topics.${name}.title`)}
                  subtitle={t(`privacy.topics.${name}.text`)}
                />
              ))}
            </Card>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
