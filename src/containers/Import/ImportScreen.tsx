import { useEffect, useState, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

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
  const canReturnToSource = preview !== null && !isPreviewEdited;

  useBackButton(useIsFocused() && canReturnToSource, () => setPreview(null));

  // An effect, so that `DiscardSheet` has stopped blocking the navigation.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('Tabs', { screen: 'Places' });
    }
  }, [isSaved, navigation]);

  function editPreview(nextPreview: ImportPreview): void {
    setPreview(nextPreview);
    setIsPreviewEdited(true);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('importing.title')}
        onBack={canReturnToSource ? () => setPreview(null) : navigation.goBack}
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
      <DiscardSheet
        title={t('importing.discard.title')}
        message={t('importing.discard.message')}
        hasUnsavedChanges={!isSaved && (isPreviewEdited || text !== '')}
      />
    </Screen>
  );
}
