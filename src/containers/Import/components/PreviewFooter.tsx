import { useState, type ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { Text } from '../../../components/Text';
import { showErrorToast, showSuccessToast } from '../../../components/toast';
import { MAX_FREE_CODE_COUNT } from '../../../constants/limits';
import { saveEntries } from '../../../core/import/saveEntries';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSaveWithUpgrade } from '../../../hooks/useSaveWithUpgrade';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import type { ImportEntry } from '../../../models/importEntry';
import { usePlaces } from '../../../reducers/PlacesProvider';

interface PreviewFooterProps {
  entries: ImportEntry[];
  ambiguousLineCount: number;
  onShowAmbiguousLines: () => void;
  onSaved: () => void;
}

function FreeLimitNotice({ entryCount }: { entryCount: number }): ReactNode {
  const { t } = useTranslation();
  const { isPlus } = useSettings();
  const savedCount = usePlaces().reduce(
    (sum, place) => sum + place.codes.length,
    0,
  );
  const count = Math.max(0, MAX_FREE_CODE_COUNT - savedCount);
  if (isPlus || entryCount <= count) {
    return null;
  }
  return (
    <Text variant='caption' color='muted' className='text-center'>
      {t('importing.preview.freeLimit', { count })}
    </Text>
  );
}

export function PreviewFooter({
  entries,
  ambiguousLineCount,
  onShowAmbiguousLines,
  onSaved,
}: PreviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { clock } = useServices();
  const saveWithUpgrade = useSaveWithUpgrade();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = entries.length;

  function saveCheckedEntries(): void {
    const { overflowPlaceCount } = saveEntries(
      runtime,
      entries,
      clock.getTime(),
    );
    showSuccessToast(
      overflowPlaceCount > 0
        ? t('importing.preview.savedWithOverflow', {
            count: overflowPlaceCount,
          })
        : t('importing.preview.saved', { count }),
    );
    onSaved();
  }

  const {
    mutate,
    isPending,
    data: isSaved,
  } = useMutation({
    onMutate: () => setIsConfirming(false),
    mutationFn: () => saveWithUpgrade(saveCheckedEntries),
    onError: () => showErrorToast(t('common.saveFailed')),
  });

  return (
    <ScreenFooter>
      {!isSaved && <FreeLimitNotice entryCount={count} />}
      <Button
        label={t('importing.preview.save', { count })}
        isDisabled={count === 0}
        isLoading={isPending || isSaved}
        onPress={ambiguousLineCount > 0 ? () => setIsConfirming(true) : mutate}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        icon={TriangleAlert}
        title={t('importing.review.pendingTitle', {
          count: ambiguousLineCount,
        })}
        message={t('importing.review.pendingMessage')}
        confirmLabel={t('importing.review.saveAnyway')}
        cancelLabel={t('importing.review.goBack')}
        onConfirm={mutate}
        onClose={() => {
          setIsConfirming(false);
          onShowAmbiguousLines();
        }}
      />
    </ScreenFooter>
  );
}
