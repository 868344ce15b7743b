import { useCallback } from 'react';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionName, PermissionStatus } from '../services/Permissions';
import { useServices } from './useServices';

/** Every query under this key is refetched after a permission request. */
export const PERMISSIONS_QUERY_KEY = 'permissions';

interface Permission {
  /** Undefined while loading. Refetched on return to the foreground. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: [PERMISSIONS_QUERY_KEY, name],
    queryFn: () => permissions.getStatus(name),
  });

  const requestPermission = useCallback(async () => {
    const result = await permissions.requestPermission(name);
    await queryClient.invalidateQueries({ queryKey: [PERMISSIONS_QUERY_KEY] });
    return result;
  }, [name, permissions, queryClient]);

  return { status, requestPermission };
}
