import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useFormik } from 'formik';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Text } from '../../../components/Text';
import type { SavedBackup } from '../../../core/backup/saveBackup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  backupFormSchema,
  MIN_PASSPHRASE_LENGTH,
} from '../../../models/backup';
import { useBackupSave } from '../hooks/useBackupSave';
import { BackupErrorBanner } from './BackupErrorBanner';
import { PassphraseField } from './PassphraseField';
import { ProgressFooter } from './ProgressFooter';

export function BackupForm({
  onSaved,
}: {
  onSaved: (savedBackup: SavedBackup) => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const passphraseRef = useRef<TextInput>(null);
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
    focusFirstInvalidField(await form.validateForm());
  }

  /** Focusing also scrolls the field and its error into view. */
  function focusFirstInvalidField(errors: typeof form.errors): void {
    if (errors.passphrase) {
      passphraseRef.current?.focus();
    } else if (errors.confirmation) {
      confirmationRef.current?.focus();
    }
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
          ref={passphraseRef}
          label={t('backup.passphrase')}
          placeholder={t('backup.passphrasePlaceholder', {
            minLength: MIN_PASSPHRASE_LENGTH,
          })}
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
      <ProgressFooter
        label={t('backup.save')}
        pendingLabel={t('backup.encrypting')}
        isPending={isPending}
        percent={percent}
        onPress={() => submitForm(true)}
      />
    </>
  );
}
