export type BackupErrorReason =
  | 'foreignFile'
  | 'newerFormat'
  | 'truncated'
  | 'unsupportedKdf'
  | 'wrongPassphrase'
  | 'corrupted'
  | 'tooLarge';

export class BackupError extends Error {
  constructor(readonly reason: BackupErrorReason) {
    super(`Invalid backup: reason=${reason}`);
  }
}
