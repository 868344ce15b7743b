import { useState, type ReactNode } from 'react';
import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardSheetProps {
  title: string;
  message: string;
  hasUnsavedChanges: boolean;
}

/** Holds back any action that would remove the screen until it is confirmed. */
export function DiscardSheet({
  title,
  message,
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
      title={title}
      message={message}
      confirmLabel={t('placeForm.discard.confirm')}
      cancelLabel={t('placeForm.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );
}
