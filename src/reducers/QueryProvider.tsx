import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  focusManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';

import { useRuntime } from '../hooks/useRuntime';
import { useServices } from '../hooks/useServices';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Clears every query on lock, and refetches on unlock and on foreground. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { appLifecycle } = useServices();
  const { vault } = useRuntime();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      vault.subscribe(event => {
        if (event.type === 'unlocked') {
          focusManager.setFocused(true);
          queryClient.invalidateQueries({}, { cancelRefetch: false });
        } else if (!vault.isUnlocked()) {
          // `resetQueries` would refetch the mounted queries while locked.
          for (const query of queryClient.getQueryCache().getAll()) {
            query.reset();
          }
        }
      }),
    [queryClient, vault],
  );

  useEffect(
    () =>
      appLifecycle.onStateChange(state => {
        if (state !== 'inactive') {
          focusManager.setFocused(state === 'active' && vault.isUnlocked());
        }
      }),
    [appLifecycle, vault],
  );

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
