import type { ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { showErrorToast, showSuccessToast } from '../../../components/toast';
import { buildTestReminder } from '../../../core/reminders/buildReminder';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';

export function TestReminderButton(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { requestPermission } = usePermission('notifications');

  const { mutate: sendTestReminder, isPending } = useMutation({
    mutationFn: async () => {
      if ((await requestPermission()) !== 'granted') {
        showErrorToast(t('reminders.problems.notifications'));
        return;
      }
      await notifications.postNotification(buildTestReminder());
      showSuccessToast(t('reminders.test.sent'));
    },
    onError: () => showErrorToast(t('reminders.test.failed')),
  });

  return (
    <Button
      label={t('reminders.test.action')}
      icon={BellRing}
      variant='secondary'
      isLoading={isPending}
      onPress={sendTestReminder}
    />
  );
}
