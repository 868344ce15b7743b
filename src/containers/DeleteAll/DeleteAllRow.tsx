import { useState, type ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { deleteAllData, type DeletionScope } from '../../core/deleteAllData';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useRuntime } from '../../hooks/useRuntime';
import { useSettings } from '../../hooks/useSettings';
import { DeleteAllSheet } from './components/DeleteAllSheet';
import { DeletionScopeSheet } from './components/DeletionScopeSheet';

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { syncOn } = useSettings();
  const { authenticateUser } = useAuthentication();
  const [openSheet, setOpenSheet] = useState<'scope' | 'confirm' | null>(null);
  const [scope, setScope] = useState<DeletionScope>('thisPhone');
  const deletion = useMutation({
    mutationFn: async () => {
      if (await authenticateUser(t('deleteAll.promptTitle'))) {
        await deleteAllData(runtime, scope);
      }
    },
    // The user can dismiss the sheet while the deletion continues.
    onError: () => setOpenSheet('confirm'),
  });

  function selectScope(selectedScope: DeletionScope): void {
    deletion.reset();
    setScope(selectedScope);
    setOpenSheet('confirm');
  }

  function openFirstSheet(): void {
    if (deletion.isPending) {
      setOpenSheet('confirm');
    } else if (syncOn) {
      setOpenSheet('scope');
    } else {
      selectScope('thisPhone');
    }
  }

  return (
    <>
      <ListRow
        icon={Trash2}
        tone='danger'
        title={t('deleteAll.title')}
        subtitle={deletion.isPending ? t('deleteAll.deleting') : undefined}
        trailing={deletion.isPending && <Spinner />}
        onPress={openFirstSheet}
      />
      <DeletionScopeSheet
        isOpen={openSheet === 'scope'}
        onSelect={selectScope}
        onClose={() => setOpenSheet(null)}
      />
      <DeleteAllSheet
        isOpen={openSheet === 'confirm'}
        scope={scope}
        isDeleting={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
