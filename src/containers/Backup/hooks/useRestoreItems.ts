import { useEffect, useState } from 'react';

import {
  planRestore,
  type RestoreItem,
} from '../../../core/backup/planRestore';
import { compareNames } from '../../../core/places/sortPlaces';
import type { Vault } from '../../../core/vault/Vault';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Backup } from '../../../models/backup';

const STATUS_ORDER = { added: 0, updated: 1, deleted: 2 };

function listSortedItems(vault: Vault, backup: Backup): RestoreItem[] {
  return planRestore(vault, backup).sort(
    (first, second) =>
      STATUS_ORDER[first.status] - STATUS_ORDER[second.status] ||
      compareNames(first.name, second.name),
  );
}

/** The restore plan by status and name. It follows the unlocked vault. */
export function useRestoreItems(backup: Backup): RestoreItem[] {
  const { vault } = useRuntime();
  const [items, setItems] = useState(() => listSortedItems(vault, backup));

  useEffect(
    () =>
      vault.subscribe(event => {
        if (
          event.type === 'unlocked' ||
          (event.type === 'committed' && event.source === 'sync')
        ) {
          setItems(listSortedItems(vault, backup));
        }
      }),
    [backup, vault],
  );

  return items;
}
