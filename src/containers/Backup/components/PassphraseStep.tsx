import { useState, type ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';
import FileLock from 'lucide-react-native/icons/file-lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { decryptBackup } from '../../../core/backup/backupFile';
import { useServices } from '../../../hooks/useServices';
import type { Backup } from '../../../models/backup';
import type { FileContent } from '../../../services/Files';
import { describeFileError, getErrorReason } from '../backupText';
import { useProgress } from '../hooks/useProgress';
import { PassphraseField } from './PassphraseField';
import { ProgressFooter } from './ProgressFooter';

interface PassphraseStepProps {
  file: FileContent;
  onDecrypted: (backup: Backup) => void;
  onClearFile: () => void;
}

export function PassphraseStep({
  file,
  onDecrypted,
  onClearFile,
}: PassphraseStepProps): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const { percent, reportProgress } = useProgress();
  const [passphrase, setPassphrase] = useState('');
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn() {
      await reportProgress(0);
      const options = { passphrase, onProgress: reportProgress };
      onDecrypted(await decryptBackup(cryptography, file.bytes, options));
    },
  });
  const errorMessage = error ? describeFileError(error) : undefined;
  const isPassphraseWrong = getErrorReason(error) === 'wrongPassphrase';

  return (
    <>
      <ScreenScrollView>
        <ScreenIntro
          title={t('backup.restore.passphraseTitle')}
          message={t('backup.restore.passphraseMessage')}
        />
        <Card>
          <ListRow
            icon={FileLock}
            title={file.name}
            trailing={
              !isPending && (
                <IconButton
                  icon={X}
                  label={t('backup.restore.chooseAnotherFile')}
                  onPress={onClearFile}
                />
              )
            }
          />
        </Card>
        {error && !isPassphraseWrong && (
          <Banner
            tone='danger'
            title={t('backup.errors.title')}
            message={errorMessage}
          />
        )}
        <PassphraseField
          label={t('backup.passphrase')}
          value={passphrase}
          error={isPassphraseWrong ? errorMessage : undefined}
          readOnly={isPending}
          enterKeyHint='done'
          onChangeText={text => {
            setPassphrase(text);
            reset();
          }}
          onSubmitEditing={() => mutate()}
        />
      </ScreenScrollView>
      <ProgressFooter
        label={t('backup.restore.open')}
        pendingLabel={t('backup.restore.decrypting')}
        isDisabled={passphrase === ''}
        isPending={isPending}
        percent={percent}
        onPress={mutate}
      />
    </>
  );
}
