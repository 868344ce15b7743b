import type { ReactNode } from 'react';
import { View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { BackupSettingsRow } from '../Backup/BackupSettingsRow';
import { DeleteAllRow } from '../DeleteAll/DeleteAllRow';
import { ReminderSettingsCard } from '../Reminders/ReminderSettingsCard';
import { SyncSettingsRow } from '../Sync/SyncSettingsRow';
import { AboutCard } from './components/AboutCard';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { version } = useServices().config;

  return (
    <Screen>
      <TabHeader title={t('settings.title')} />
      <ScreenScrollView>
        <Section title={t('settings.sections.reminders')}>
          <ReminderSettingsCard />
        </Section>
        <Section title={t('settings.sections.data')}>
          <Card>
            <SyncSettingsRow />
            <BackupSettingsRow />
            <ListRow
              icon={FileText}
              title={t('settings.importCodes')}
              subtitle={t('settings.importSubtitle')}
              onPress={() => navigation.navigate('Import')}
            />
          </Card>
        </Section>
        <Section title={t('settings.sections.personalize')}>
          <Card>
            <ListRow
              icon={Palette}
              title={t('appearance.title')}
              onPress={() => navigation.navigate('Appearance')}
              trailing={
                <>
                  <View className='h-5 w-5 rounded-full bg-tint' />
                  <Icon icon={ChevronRight} size={18} color='muted' />
                </>
              }
            />
            <ListRow
              icon={Mic}
              title={t('companions.title')}
              onPress={() => navigation.navigate('Companions')}
            />
          </Card>
        </Section>
        <Section title={t('settings.sections.about')}>
          <AboutCard />
        </Section>
        <Card>
          <DeleteAllRow />
        </Card>
        <Text variant='caption' color='muted' className='pt-1 text-center'>
          {t('settings.version', { version })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
