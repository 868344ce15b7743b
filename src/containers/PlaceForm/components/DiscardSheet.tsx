import { useState, type ReactNode } from 'react';
import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface DiscardSheetProps {
  mode: 'add' | 'edit';
  hasUnsavedChanges: boolean;
}

/** Holds back any action that would remove the screen until it is confirmed. */
export function DiscardSheet({
  mode,
  hasUnsavedChanges,
}: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setPendingAction(data.action),
  );

  function discardChanges(): void {
    if (pendingAction !== null) {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    }
  }

  return (
    <ConfirmationSheet
      isOpen={pendingAction !== null}
      isDestructive
      icon={Trash2}
      title={t(`placeForm.discard.${mode}.title`)}
      message={t(`placeForm.discard.${mode}.message`)}
      confirmLabel={t('placeForm.discard.confirm')}
      cancelLabel={t('placeForm.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );
}
