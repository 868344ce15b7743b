import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/toast';
import {
  listRequestablePermissions,
  type Preconditions,
  type ReminderPermission,
  type ReminderProblem,
} from '../../../core/reminders/preconditions';
import { PERMISSIONS_QUERY_KEY } from '../../../hooks/usePermission';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';

interface ProblemAction {
  label: string;
  /** Shows a failure as a toast and never rejects. */
  onPress: () => Promise<void>;
}

type SelectAction = (
  problem: ReminderProblem,
  preconditions: Preconditions,
) => ProblemAction;

/** Returns a function that selects the action that fixes a problem. */
export function useProblemAction(): SelectAction {
  const { t } = useTranslation();
  const { location, permissions } = useServices();
  const { reminders } = useRuntime();
  const queryClient = useQueryClient();

  async function requestPermission(name: ReminderPermission): Promise<void> {
    await permissions.requestPermission(name);
    reminders.refreshRegions();
    await queryClient.invalidateQueries({ queryKey: [PERMISSIONS_QUERY_KEY] });
  }

  function buildAction(
    label: string,
    runAction: () => Promise<void>,
  ): ProblemAction {
    return {
      label,
      onPress: () =>
        runAction().catch(() => showErrorToast(t('reminders.actionFailed'))),
    };
  }

  return (problem, preconditions) => {
    const permission = listRequestablePermissions(preconditions).find(
      name => name === problem,
    );
    if (permission !== undefined) {
      return buildAction(t(`reminders.permissions.${permission}.action`), () =>
        requestPermission(permission),
      );
    }
    if (problem === 'registration') {
      return buildAction(t('common.tryAgain'), () =>
        reminders.refreshRegions(),
      );
    }
    return buildAction(t('common.openSettings'), () =>
      problem === 'locationSwitch'
        ? location.openLocationSettings()
        : permissions.openAppSettings(),
    );
  };
}
