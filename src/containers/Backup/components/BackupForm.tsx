import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useFormik } from 'formik';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Text } from '../../../components/Text';
import type { SavedBackup } from '../../../core/backup/saveBackup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { backupFormSchema } from '../../../models/backup';
import { useBackupSave } from '../hooks/useBackupSave';
import { BackupErrorBanner } from './BackupErrorBanner';
import { PassphraseField } from './PassphraseField';
import { ProgressBar } from './ProgressBar';

export function BackupForm({
  onSaved,
}: {
  onSaved: (savedBackup: SavedBackup) => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmationRef = useRef<TextInput>(null);
  const { startBackup, isPending, percent, error } = useBackupSave(onSaved);
  const form = useFormik({
    initialValues: {
      passphrase: '',
      confirmation: '',
      arePhotosIncluded: true,
    },
    validationSchema: backupFormSchema,
    onSubmit: async values => startBackup(values),
  });
  const fieldErrors = form.submitCount > 0 ? form.errors : {};

  async function submitForm(arePhotosIncluded: boolean): Promise<void> {
    await form.setFieldValue('arePhotosIncluded', arePhotosIncluded);
    await form.submitForm();
  }

  return (
    <>
      <ScreenScrollView>
        <ScreenIntro
          title={t('backup.introTitle')}
          message={t('backup.introMessage')}
        />
        {error && (
          <BackupErrorBanner
            error={error}
            onSaveWithoutPhotos={() => submitForm(false)}
          />
        )}
        <PassphraseField
          label={t('backup.passphrase')}
          value={form.values.passphrase}
          error={fieldErrors.passphrase}
          readOnly={isPending}
          enterKeyHint='next'
          submitBehavior='submit'
          onChangeText={form.handleChange('passphrase')}
          onSubmitEditing={() => confirmationRef.current?.focus()}
        />
        <PassphraseField
          ref={confirmationRef}
          label={t('backup.confirmation')}
          value={form.values.confirmation}
          error={fieldErrors.confirmation}
          readOnly={isPending}
          enterKeyHint='done'
          onChangeText={form.handleChange('confirmation')}
          onSubmitEditing={() => submitForm(true)}
        />
        <Text variant='caption' color='muted'>
          {t('backup.passphraseHint')}
        </Text>
        <Card className='mt-3'>
          <ListRow
            icon={ArchiveRestore}
            title={t('backup.restore.action')}

            onPress={() => navigation.navigate('Restore')}
          />
        </Card>
      </ScreenScrollView>
      <ScreenFooter
        divider={
          isPending ? (
            <ProgressBar label={t('backup.encrypting')} percent={percent} />
          ) : undefined
        }>
        <Button
          label={t(isPending ? 'backup.encrypting' : 'backup.save')}
          isLoading={isPending}
          onPress={() => submitForm(true)}
        />
      </ScreenFooter>
    </>
  );
}
