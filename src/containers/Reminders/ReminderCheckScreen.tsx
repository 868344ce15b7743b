import type { ReactNode } from 'react';
import { View } from 'react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ScreenProps } from '../../models/routes';
import { ReminderCheckList } from './components/ReminderCheckList';
import { TestReminderButton } from './components/TestReminderButton';
import { useRegionReport } from './hooks/useRegionReport';
import { useReminderDiagnosis } from './hooks/useReminderDiagnosis';

function ReminderCheckContent(): ReactNode {
  const { t } = useTranslation();
  const diagnosis = useReminderDiagnosis();
  const report = useRegionReport();

  function refetchQueries(): void {
    diagnosis.refetch();
    report.refetch();
  }

  if (diagnosis.isError || report.isError) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={BellOff}
          title={t('reminders.check.errorTitle')}
          message={t('reminders.check.errorMessage')}>
          <Button label={t('common.tryAgain')} onPress={refetchQueries} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  if (diagnosis.data === undefined || report.data === undefined) {
    return <LoadingState message={t('reminders.check.loading')} />;
  }
  return <ReminderCheckList diagnosis={diagnosis.data} {...report.data} />;
}

export default function ReminderCheckScreen({
  navigation,
}: ScreenProps<'ReminderCheck'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('reminders.title')} onBack={navigation.goBack} />
      <View className='flex-1'>
        <ReminderCheckContent />
      </View>
      <ScreenFooter>
        <TestReminderButton />
      </ScreenFooter>
    </Screen>
  );
}
