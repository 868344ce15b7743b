import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { Backup } from '../../../models/backup';
import type { FileContent } from '../../../services/Files';
import { FileStep } from './FileStep';
import { PassphraseStep } from './PassphraseStep';
import { PreviewStep } from './PreviewStep';

export interface RestoreRequest {
  backup: Backup;
  selectedKeys: ReadonlySet<string>;
}

interface RestoreFlowProps {
  onConfirm: (request: RestoreRequest) => void;
  onClose: () => void;
}

/** Picks, decrypts and previews a backup. It needs no navigator and no unlock. */
export function RestoreFlow({
  onConfirm,
  onClose,
}: RestoreFlowProps): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<FileContent | null>(null);
  const [backup, setBackup] = useState<Backup | null>(null);

  function showPreview(decryptedBackup: Backup): void {
    setFile(null);
    setBackup(decryptedBackup);
  }

  function renderStep(): ReactNode {
    if (backup !== null) {
      return (
        <PreviewStep
          backup={backup}
          onConfirm={selectedKeys => onConfirm({ backup, selectedKeys })}
          onClose={onClose}
        />
      );
    }
    if (file !== null) {
      return (
        <PassphraseStep
          file={file}
          onDecrypted={showPreview}
          onClearFile={() => setFile(null)}
        />
      );
    }
    return <FileStep onPicked={setFile} />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.restore.title')} onBack={onClose} />
      {renderStep()}
    </Screen>
  );
}
