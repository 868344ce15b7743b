import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';

type SyncAvailability = 'loading' | 'available' | 'plusRequired' | 'signedOut';

/** Whether sync can be turned on. Queried again on return to the foreground. */
export function useSyncAvailability(): SyncAvailability {
  const { syncedKeychain } = useServices();
  const { isPlus } = useSettings();
  const { data: isCloudAvailable, isPending } = useQuery({
    queryKey: ['isCloudAvailable'],
    queryFn: () => syncedKeychain.isCloudAvailable(),
    enabled: isPlus,
  });

  if (!isPlus) {
    return 'plusRequired';
  }
  if (isPending) {
    return 'loading';
  }
  return isCloudAvailable ? 'available' : 'signedOut';
}
