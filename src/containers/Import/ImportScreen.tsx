import { useEffect, useState, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { DiscardSheet } from '../../components/DiscardSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ImportPreview } from '../../core/import/importPreview';
import { useBackButton } from '../../hooks/useBackButton';
import type { ScreenProps } from '../../models/routes';
import { PreviewStep } from './components/PreviewStep';
import { SourceStep } from './components/SourceStep';

export default function ImportScreen({
  navigation,
}: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [isPreviewEdited, setIsPreviewEdited] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirmingReturn, setIsConfirmingReturn] = useState(false);

  useBackButton(useIsFocused() && preview !== null, requestReturnToSource);

  // An effect, so that `DiscardSheet` has stopped blocking the navigation.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('Tabs', { screen: 'Places' });
    }
  }, [isSaved, navigation]);

  function returnToSource(): void {
    setPreview(null);
    setIsPreviewEdited(false);
    setIsConfirmingReturn(false);
  }

  function requestReturnToSource(): void {
    if (isPreviewEdited) {
      setIsConfirmingReturn(true);
    } else {
      returnToSource();
    }
  }

  function editPreview(nextPreview: ImportPreview): void {
    if (nextPreview.rows.length + nextPreview.ambiguousLines.length === 0) {
      returnToSource();
    } else {
      setPreview(nextPreview);
      setIsPreviewEdited(true);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('importing.title')}
        onBack={preview === null ? navigation.goBack : requestReturnToSource}
      />
      {preview === null ? (
        <SourceStep text={text} onChangeText={setText} onPreview={setPreview} />
      ) : (
        <PreviewStep
          preview={preview}
          onChange={editPreview}
          onSaved={() => setIsSaved(true)}
        />
      )}
      <ConfirmationSheet
        isOpen={isConfirmingReturn}
        isDestructive
        icon={Undo2}
        title={t('importing.returnToSource.title')}
        message={t('importing.returnToSource.message')}
        confirmLabel={t('importing.returnToSource.confirm')}
        cancelLabel={t('importing.returnToSource.cancel')}
        onConfirm={returnToSource}
        onClose={() => setIsConfirmingReturn(false)}
      />
      <DiscardSheet
        title={t('importing.discard.title')}
        message={t('importing.discard.message')}
        hasUnsavedChanges={!isSaved && (isPreviewEdited || text !== '')}
      />
    </Screen>
  );
}
