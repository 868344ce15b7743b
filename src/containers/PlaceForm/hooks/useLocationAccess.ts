import { useQuery } from '@tanstack/react-query';

import { SECOND_MS } from '../../../constants/durations';
import {
  getLocationAccess,
  type LocationAccess,
} from '../../../core/places/getLocationAccess';
import { PERMISSIONS_QUERY_KEY } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';

/** Android's quick settings switch location on without a lifecycle event. */
const SWITCH_POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Returns undefined while loading and while the app is locked. */
export function useLocationAccess(): LocationAccess | undefined {
  const services = useServices();
  return useQuery({
    queryKey: [PERMISSIONS_QUERY_KEY, 'locationAccess'],
    queryFn: () => getLocationAccess(services),
    refetchInterval: query =>
      query.state.data === 'off' && SWITCH_POLL_INTERVAL_MS,
  }).data;
}
