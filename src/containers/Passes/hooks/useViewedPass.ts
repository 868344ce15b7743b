import { useEffect, useId } from 'react';
import { useQuery } from '@tanstack/react-query';

import { fetchPass, type FetchedPass } from '../../../core/passes/fetchPass';
import { parseGuestPassLink } from '../../../core/passes/parseGuestPassLink';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import type { RootStackParamList } from '../../../models/routes';
import { useIsConnected } from './useIsConnected';

type ViewedPass =
  | FetchedPass
  | { status: 'loading' }
  | { status: 'incomplete' | 'offline' | 'unreachable' };

/** Loads a pass when the viewer opens, and again on each return to the app. */
export function useViewedPass(params: RootStackParamList['PassViewer']): {
  pass: ViewedPass;
  reloadPass: () => void;
} {
  const services = useServices();
  const { vault } = useRuntime();
  const isConnected = useIsConnected();

  // The key is unique to this screen, so no opening reuses an earlier answer.
  const { data, isError, refetch } = useQuery({
    queryKey: ['pass', useId(), params],
    queryFn: async (): Promise<ViewedPass> => {
      const link =
        'link' in params
          ? parseGuestPassLink(params.link)
          : vault.getRecord('receivedPass', params.receivedPassId);
      if (!link) {
        return { status: 'link' in params ? 'incomplete' : 'unavailable' };
      }
      return fetchPass(services, vault, link);
    },
  });

  useEffect(() => {
    if (!isConnected) {
      return services.network.onConnectionChange(isOnline => {
        if (
          isOnline &&
          vault.isUnlocked() &&
          services.appLifecycle.getState() !== 'background'
        ) {
          refetch();
        }
      });
    }
  }, [isConnected, refetch, services, vault]);

  // A failed refetch keeps `data`: a guest can lose the signal at the door.
  function selectPass(): ViewedPass {
    if (data === undefined && isError) {
      return { status: isConnected ? 'unreachable' : 'offline' };
    }
    return data ?? { status: 'loading' };
  }

  return { pass: selectPass(), reloadPass: refetch };
}
