import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { savePlaceForm } from '../../../core/places/savePlaceForm';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSaveWithUpgrade } from '../../../hooks/useSaveWithUpgrade';
import { useServices } from '../../../hooks/useServices';
import type { PlaceFormSubmission } from '../../../models/placeForm';

interface PlaceSave {
  /** True from the time that Upgrade opens until the save has finished. */
  isAwaitingUpgrade: boolean;
  saveError: string | undefined;
  /** Resolves whether this call saved. It never rejects. */
  savePlace: (submission: PlaceFormSubmission) => Promise<boolean>;
}

/** Saves each `placeId` at most once, so that a double tap writes once. */
export function usePlaceSave(): PlaceSave {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { clock } = useServices();
  const saveWithUpgrade = useSaveWithUpgrade();
  const submittedPlaceId = useRef<string | null>(null);
  const [status, setStatus] = useState<'idle' | 'awaitingUpgrade' | 'failed'>(
    'idle',
  );

  async function savePlace(submission: PlaceFormSubmission): Promise<boolean> {
    if (submittedPlaceId.current === submission.placeId) {
      return false;
    }
    submittedPlaceId.current = submission.placeId;

    let isSaved = false;
    try {
      isSaved = await saveWithUpgrade(
        () => savePlaceForm(runtime, submission, clock.getTime()),
        () => setStatus('awaitingUpgrade'),
      );
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    if (!isSaved) {
      submittedPlaceId.current = null;
    }
    return isSaved;
  }

  return {
    isAwaitingUpgrade: status === 'awaitingUpgrade',
    saveError: status === 'failed' ? t('common.saveFailed') : undefined,
    savePlace,
  };
}
