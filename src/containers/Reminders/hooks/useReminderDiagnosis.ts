import type { UseQueryResult } from '@tanstack/react-query';

import {
  listProblems,
  readPreconditions,
  type Preconditions,
  type ReminderProblem,
} from '../../../core/reminders/preconditions';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import { useReminderQuery } from './useReminderQuery';

export interface ReminderDiagnosis {
  preconditions: Preconditions;
  problems: ReminderProblem[];
}

export function useReminderDiagnosis(): UseQueryResult<ReminderDiagnosis> {
  const services = useServices();
  const { reminders } = useRuntime();

  return useReminderQuery('reminderDiagnosis', async () => {
    const preconditions = await readPreconditions(services);
    const hasFailed = reminders.status.getValue() === 'failed';
    return { preconditions, problems: listProblems(preconditions, hasFailed) };
  });
}
