import type { UseQueryResult } from '@tanstack/react-query';

import type { HistoryEntry } from '../../../core/reminders/ReminderHistory';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import { useReminderQuery } from './useReminderQuery';

export interface RegionReport {
  regionIds: string[];
  historyByPlaceId: Map<string, HistoryEntry>;
}

/** Asks the system which regions it holds, and reads the reminder history. */
export function useRegionReport(): UseQueryResult<RegionReport> {
  const { geofencing } = useServices();
  const { reminders } = useRuntime();

  return useReminderQuery('regionReport', async () => ({
    regionIds: (await geofencing.listRegions()).map(({ id }) => id),
    historyByPlaceId: await reminders.history.readAllEntries(),
  }));
}
