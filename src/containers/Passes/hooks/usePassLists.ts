import { useEffect, useReducer } from 'react';

import {
  listGuestPassSummaries,
  listReceivedPassSummaries,
  type GuestPassSummary,
  type PassSummary,
} from '../../../core/passes/passSummaries';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';

export interface PassLists {
  guestPasses: GuestPassSummary[];
  receivedPasses: PassSummary[];
}

/** Follows the vault and the clock. Both lists are empty while locked. */
export function usePassLists(): PassLists {
  const { cryptography } = useServices();
  const { vault } = useRuntime();
  const now = useCurrentTime();
  const [, forceUpdate] = useReducer((count: number) => count + 1, 0);

  useEffect(() => vault.subscribe(() => forceUpdate()), [vault]);

  return {
    guestPasses: listGuestPassSummaries(cryptography, vault, now),
    receivedPasses: listReceivedPassSummaries(vault, now),
  };
}
