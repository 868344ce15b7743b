import type { ReactNode } from 'react';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { saveOrShowError } from '../../../components/toast';
import type { PassSummary } from '../../../core/passes/passSummaries';
import { useRuntime } from '../../../hooks/useRuntime';

interface RevokePassSheetProps {
  /** The sheet is open while this is an active pass. */
  pass: PassSummary | undefined;
  onClose: () => void;
}

export function RevokePassSheet({
  pass,
  onClose,
}: RevokePassSheetProps): ReactNode {
  const { t } = useTranslation();
  const { passes } = useRuntime();

  async function confirmRevocation(): Promise<void> {
    if (pass && (await saveOrShowError(() => passes.revokePass(pass.id)))) {
      onClose();
    }
  }

  return (
    <ConfirmationSheet
      isOpen={pass?.status === 'active'}
      isDestructive
      icon={TicketX}
      title={t('passes.revocation.title', { label: pass?.label })}
      message={t('passes.revocation.message')}
      confirmLabel={t('passes.revocation.confirm')}
      cancelLabel={t('common.keepIt')}
      onConfirm={confirmRevocation}
      onClose={onClose}
    />
  );
}
