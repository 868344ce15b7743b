import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetProps } from '../../components/Sheet';
import { showSuccessToast } from '../../components/toast';
import {
  buildQuickAddSubmission,
  selectQuickAddPin,
} from '../../core/places/quickAdd';
import { createId } from '../../core/vault/createId';
import { useRuntime } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import type { QuickAddValues } from '../../models/placeForm';
import { QuickAddForm } from './components/QuickAddForm';
import { usePlaceSave } from './hooks/usePlaceSave';

const EMPTY_DRAFT: QuickAddValues = { name: '', codeValue: '' };

interface QuickAddSheetProps extends SheetProps {
  /** `onClose` follows. */
  onSaved: () => void;
}

/** Keeps its draft until it is saved, however the sheet is closed. */
export function QuickAddSheet({
  isOpen,
  onSaved,
  onClose,
}: QuickAddSheetProps): ReactNode {
  const { t } = useTranslation();
  const { position } = useRuntime();
  const { clock } = useServices();
  const { isAwaitingUpgrade, saveError, savePlace } = usePlaceSave();
  const [placeId, setPlaceId] = useState(createId);
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  async function saveDraft(values: QuickAddValues): Promise<void> {
    const pin = selectQuickAddPin(position.getValue(), clock.getTime());
    if (await savePlace(buildQuickAddSubmission(placeId, values, pin))) {
      onSaved();
      onClose();
      setPlaceId(createId());
      setDraft(EMPTY_DRAFT);
      showSuccessToast(t('placeForm.quickAdd.saved'));
    }
  }

  return (
    <Sheet isOpen={isOpen && !isAwaitingUpgrade} onClose={onClose}>
      <QuickAddForm
        initialValues={draft}
        saveError={saveError}
        onChange={setDraft}
        onSubmit={saveDraft}
        onClose={onClose}
      />
    </Sheet>
  );
}
