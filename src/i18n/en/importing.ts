export const importing = {
  title: 'Import',
  introTitle: 'Bring your codes in',
  introMessage:
    'Paste the note where you keep them. You’ll check everything before it’s saved.',
  notesLabel: 'Your notes',
  notesPlaceholder:
    'For example:\nMum: 4821\nCedar Ridge gate #0482\nGym locker 36-24-12',
  paste: 'Paste',
  clipboardEmpty: 'There’s nothing to paste. Copy your note first.',
  chooseFile: 'Choose a CSV file',
  chooseFileSubtitle: 'With the columns “name” and “code”',
  findCodes: 'Find codes',
  promptTitle: 'Compare with your saved codes',
  errors: {
    fileTitle: 'Can’t import this file',
    noCodes: 'No codes found. Each line needs a place and its code.',
    tooLarge: 'That’s over {{megabyteCount}} MB. Import it in smaller parts.',
    tooManyRows:
      'That’s over {{rowCount, number}} lines. Import it in smaller parts.',
    notUtf8:
      'It isn’t UTF-8 text. In your spreadsheet app, save it as “CSV UTF-8”.',
    missingColumn:
      'It has no “{{column}}” column. Type “{{column}}” above the right column and try again.',
    invalidQuotes:
      'Row {{rowNumber}} has a stray quotation mark. Fix it and try again.',
    unreadable:
      'It couldn’t be read. If it’s in cloud storage, download it first.',
  },
  preview: {
    title_zero: 'Check these lines',
    title_one: 'Found {{count, number}} code',
    title_other: 'Found {{count, number}} codes',
    message_zero: 'Doorpin isn’t sure which parts are codes.',
    message_one: 'Check it before saving. Tap it to edit it.',
    message_other: 'Check them before saving. Tap one to edit it.',
    selectAll: 'Select all',
    selectNone: 'Select none',
    editRow: 'Edit {{description}}',
    duplicate: 'Duplicate',
    freeLimit_zero: 'Your free codes are used up. Plus has no limit.',
    freeLimit_one: 'There’s room for 1 more code for free. Plus has no limit.',
    freeLimit_other:
      'There’s room for {{count}} codes for free. Plus has no limit.',
    save_zero: 'Save',
    save_one: 'Save {{count, number}} code',
    save_other: 'Save {{count, number}} codes',
    saved_one: '{{count, number}} code saved.',
    saved_other: '{{count, number}} codes saved.',
    savedWithOverflow_one:
      'Saved, with 1 extra place to fit all notes and tags.',
    savedWithOverflow_other:
      'Saved, with {{count, number}} extra places to fit all notes and tags.',
  },
  review: {
    title: 'Needs a look',
    quote: '“{{text}}”',
    question_zero: 'Is there a code in this line?',
    question_one: 'Is this a code?',
    question_other: 'Which part is the code?',
    placeQuestion: 'Is this a code for “{{placeName}}”?',
    edit: 'Edit',
    typeCode: 'Type it',
    skip: 'Skip',
    invalidColumns: {
      name: 'The name is missing or too long.',
      code: 'The code is missing, or a spreadsheet may have changed it.',
      label: 'The label is too long.',
      tags: 'The tags don’t fit. Tap the code to add it without them.',
      notes: 'The notes are too long. Tap the code to add it without them.',
      latitude: 'The latitude isn’t valid. Tap the code to add it with no pin.',
      longitude:
        'The longitude isn’t valid. Tap the code to add it with no pin.',
    },
    pendingTitle_one: '{{count, number}} line still needs a look',
    pendingTitle_other: '{{count, number}} lines still need a look',
    pendingMessage:
      'Anything left under “Needs a look” won’t be saved, so keep your original.',
    saveAnyway: 'Save the rest',
    goBack: 'Take a look',
  },
  editor: {
    title: 'Edit code',
    placeName: 'Place',
    label: 'Label (optional)',
    value: 'Code',
  },
  returnToSource: {
    title: 'Go back a step?',
    message: 'You’ll lose the changes you made to this list.',
    confirm: 'Go back',
    cancel: 'Keep editing',
  },
  discard: {
    title: 'Discard this import?',
    message: 'None of these codes are saved yet.',
  },
};
