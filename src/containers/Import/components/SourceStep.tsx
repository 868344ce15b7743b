import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PRIVATE_INPUT_PROPS } from '../../../components/privateInput';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Spinner } from '../../../components/Spinner';
import { TextField } from '../../../components/TextField';
import { showErrorToast } from '../../../components/toast';
import type { ImportPreview } from '../../../core/import/importPreview';
import { parseNotes } from '../../../core/import/parseNotes';
import { pickImportFile } from '../../../core/import/pickImportFile';
import { useServices } from '../../../hooks/useServices';
import { useImportSource } from '../hooks/useImportSource';

interface SourceStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onPreview: (preview: ImportPreview) => void;
}

const styles = StyleSheet.create({ notesInput: { height: 160 } });

export function SourceStep({
  text,
  onChangeText,
  onPreview,
}: SourceStepProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard, files } = useServices();
  const textSource = useImportSource(async () => parseNotes(text), onPreview);
  const fileSource = useImportSource(() => pickImportFile(files), onPreview);

  function changeText(nextText: string): void {
    textSource.clearError();
    fileSource.clearError();
    onChangeText(nextText);
  }

  async function appendClipboardText(): Promise<void> {
    const clipboardText = await clipboard.readText();
    if (clipboardText === '') {
      showErrorToast(t('importing.clipboardEmpty'));
    } else {
      changeText(text === '' ? clipboardText : `${text}\n\n${clipboardText}`);
    }
  }

  return (
    <>
      <ScreenScrollView>
        <ScreenIntro
          title={t('importing.introTitle')}
          message={t('importing.introMessage')}
        />
        <TextField
          {...PRIVATE_INPUT_PROPS}
          multiline
          label={t('importing.notesLabel')}
          placeholder={t('importing.notesPlaceholder')}
          value={text}
          error={textSource.errorMessage}
          fill='surface'
          style={styles.notesInput}
          onChangeText={changeText}
        />
        <Button
          label={t('importing.paste')}
          icon={ClipboardPaste}
          variant='secondary'
          size='medium'
          onPress={appendClipboardText}
        />
        {fileSource.errorMessage !== undefined && (
          <Banner
            tone='danger'
            title={t('importing.errors.fileTitle')}
            message={fileSource.errorMessage}
          />
        )}
        <Card className='mt-3'>
          <ListRow
            icon={FileSpreadsheet}
            title={t('importing.chooseFile')}
            subtitle={t('importing.chooseFileSubtitle')}
            {...(fileSource.isPending
              ? { trailing: <Spinner /> }
              : { onPress: fileSource.loadPreview })}
          />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('importing.findCodes')}
          isDisabled={text === ''}
          isLoading={textSource.isPending}
          onPress={textSource.loadPreview}
        />
      </ScreenFooter>
    </>
  );
}
