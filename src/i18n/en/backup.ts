export const backup = {
  title: 'Backup',
  lastBackup: 'Last backup {{time}}',
  noBackup: 'No backup yet',
  introTitle: 'Keep a copy of your codes',
  introMessage:
    'One encrypted file with your places, codes and photos. Keep it somewhere other than this phone.',
  emptyTitle: 'Nothing to back up yet',
  emptyMessage: 'Add a code first, or bring your codes back from a backup.',
  passphrase: 'Passphrase',
  passphrasePlaceholder: 'At least {{minLength}} characters',
  confirmation: 'Passphrase again',
  passphraseHint:
    'A few unrelated words work well. Write them down: without them nobody can open the backup, not even us.',
  passphraseTooShort: 'Use at least {{minLength}} characters.',
  passphraseMismatch: 'The two passphrases don’t match.',
  showTyping: 'Show what you typed',
  hideTyping: 'Hide what you typed',
  save: 'Save backup',
  promptTitle: 'Back up your codes',
  encrypting: 'Encrypting your backup',
  savedTitle: 'Backup saved',
  savedMessage: 'To restore it you’ll need the file and your passphrase.',
  omittedTitle_one: '{{count}} item was left out',
  omittedTitle_other: '{{count}} items were left out',
  omittedMessage:
    'Not everything on this phone could be read. Keep your older backups too.',
  failedTitle: 'The backup wasn’t saved',
  failedMessage: 'Check your free storage, or choose another location.',
  tooLargeTitle: 'Too many photos for one backup',
  tooLargeMessage:
    'A backup holds up to {{megabyteCount}} MB. Delete some photos, or save your places and codes without them.',
  saveWithoutPhotos: 'Save without photos',
  counts: {
    place_one: '{{count, number}} place',
    place_other: '{{count, number}} places',
    code_one: '{{count, number}} code',
    code_other: '{{count, number}} codes',
    photo_one: '{{count, number}} photo',
    photo_other: '{{count, number}} photos',
  },
  suggestion: {
    firstTitle: 'Your codes are only on this phone',
    outdatedTitle: 'You have changes that aren’t backed up',
    message: 'Keep a copy in case you lose your phone.',
    action: 'Back up',
  },
  restore: {
    title: 'Restore',
    action: 'Restore a backup',
    introTitle: 'Bring your codes back',
    introMessage:
      'Choose a Doorpin backup file. You’ll see what’s in it before anything changes.',
    chooseFile: 'Choose backup file',
    chooseAnotherFile: 'Choose another file',
    passphraseTitle: 'Enter your passphrase',
    passphraseMessage: 'The one you chose when you saved this backup.',
    open: 'Open backup',
    decrypting: 'Opening your backup',
    previewTitle: 'Choose what to restore',
    previewMessage: 'This backup was saved {{time}}.',
    sections: {
      added: 'To add',
      updated: 'To update',
      deleted: 'Deleted since this backup',
    },
    confirm_zero: 'Restore',
    confirm_one: 'Restore {{count, number}} place',
    confirm_other: 'Restore {{count, number}} places',
    done: 'Backup restored.',
    upToDateTitle: 'Nothing to restore',
    upToDateMessage:
      'Everything in this backup is already on this phone, or is newer here.',
    failed: 'Nothing was restored. Check your free storage and try again.',
    keyLossTitle: 'Restore this backup?',
    keyLossMessage:
      'It replaces the codes that can’t be opened. Changes made since the backup won’t come back, and guest passes you shared stop working.',
  },
  errors: {
    title: 'Can’t open this file',
    foreignFile:
      'It isn’t a Doorpin backup. Look for a file whose name ends in “.doorpin”.',
    newerFormat:
      'A newer version of Doorpin saved it. Update the app and try again.',
    truncated: 'The backup is incomplete. Download or copy it again.',
    unsupportedKdf:
      'It asks for encryption settings that Doorpin doesn’t support. Try another copy.',
    wrongPassphrase:
      'That passphrase doesn’t open this backup. Check capitals and spaces.',
    corrupted: 'The backup is damaged. Try another copy.',
    tooLarge: 'It’s over {{megabyteCount}} MB, so it isn’t a Doorpin backup.',
    unreadable:
      'It couldn’t be read. If it’s in cloud storage, download it first.',
  },
};
