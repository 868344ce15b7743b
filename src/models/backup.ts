import { object, ref, string } from 'yup';

import { i18n } from '../i18n';
import type { Code } from './code';
import type { Photo, PhotoData } from './photo';
import type { Place } from './place';

export const BACKUP_RECORD_TYPES = ['place', 'code', 'photo'] as const;

export type BackupRecord = Place | Code | Photo;

/** The decrypted content of a backup file. */
export interface Backup {
  createdAt: string;
  records: BackupRecord[];
  /** By photo id, with an entry for every photo in `records`. */
  photoData: Map<string, PhotoData>;
}

export const MIN_PASSPHRASE_LENGTH = 10;

export const backupFormSchema = object({
  passphrase: string()
    .default('')
    .min(MIN_PASSPHRASE_LENGTH, () =>
      i18n.t('backup.passphraseTooShort', { minLength: MIN_PASSPHRASE_LENGTH }),
    ),
  confirmation: string()
    .default('')
    .oneOf([ref('passphrase')], () => i18n.t('backup.passphraseMismatch')),
});
