import type { ReactNode } from 'react';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useProblemAction } from '../hooks/useProblemAction';
import type { ReminderDiagnosis } from '../hooks/useReminderDiagnosis';

/** Counts the problems and offers the fix for the first. */
export function DiagnosisBanner({
  preconditions,
  problems,
}: ReminderDiagnosis): ReactNode {
  const { t } = useTranslation();
  const selectAction = useProblemAction();

  if (problems.length === 0) {
    return (
      <Banner
        tone='success'
        icon={CircleCheck}
        title={t('reminders.check.readyTitle')}
        message={t('reminders.check.readyMessage')}
      />
    );
  }
  return (
    <Banner
      title={t('reminders.check.problemCount', { count: problems.length })}
      message={t(`reminders.problems.${problems[0]}`)}
      actions={[selectAction(problems[0], preconditions)]}
    />
  );
}
