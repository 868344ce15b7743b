import type { ReactNode } from 'react';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntro } from '../../components/ScreenIntro';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../models/routes';
import { PrivacyTopic } from './components/PrivacyTopic';

const SECTIONS = [
  {
    name: 'onPhone',
    topics: [
      { name: 'encryption', icon: Lock },
      { name: 'reminders', icon: Bell },
      { name: 'location', icon: MapPin },
      { name: 'clipboard', icon: Copy },
    ],
  },
  {
    name: 'optional',
    topics: [
      { name: 'passes', icon: Ticket },
      { name: 'sync', icon: RefreshCw },
      { name: 'backups', icon: Archive },
      { name: 'companions', icon: Mic },
    ],
  },
  {
    name: 'others',
    topics: [
      { name: 'server', icon: Server },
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
                <PrivacyTopic
                  key={name}
                  icon={icon}
                  title={t(`privacy.topics.${name}.title`)}
                  text={t(`privacy.topics.${name}.text`)}
                />
              ))}
            </Card>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
