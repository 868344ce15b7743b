import { useEffect } from 'react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERMISSIONS_QUERY_KEY } from '../../../hooks/usePermission';
import { useRuntime } from '../../../hooks/useRuntime';

/** A query that is refetched with the permissions and after region updates. */
export function useReminderQuery<Data>(
  name: string,
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  const { reminders, vault } = useRuntime();
  const query = useQuery({ queryKey: [PERMISSIONS_QUERY_KEY, name], queryFn });
  const { refetch } = query;

  useEffect(
    () =>
      reminders.status.subscribe(status => {
        if (status !== 'pending' && vault.isUnlocked()) {
          refetch();
        }
      }),
    [refetch, reminders, vault],
  );

  return query;
}
