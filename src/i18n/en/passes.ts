export const passes = {
  title: 'Passes',
  defaultLabel: 'Guest pass',
  timeLeft: '{{duration}} left',
  validUntil: 'Valid until {{expiry}}',
  message:
    'Here’s your guest pass, valid until {{expiry}}. It opens in the Doorpin app.\n{{link}}',
  sections: {
    received: 'Shared with you',
    shared: 'Shared by you',
    ended: 'Ended',
  },
  retention: 'Ended passes leave this list after {{duration}}.',
  empty: {
    title: 'No passes yet',
    message:
      'Let someone in for an hour or a month: open a place and choose Guest pass. Passes sent to you are kept here too.',
    openPlaces: 'Go to Places',
  },
  status: {
    oldCode: 'Old code',
    revoking: 'Revoking',
    revoked: 'Revoked',
    expired: 'Expired',
    unavailable: 'Unavailable',
  },
  revokingOffline: 'Works until you’re online',
  revokingOnline: 'Works until the server confirms',
  oldCode: {
    title: 'This pass shows an old code',
    message:
      'You changed the code after sharing it. To send the new one, create a new pass.',
  },
  shareAgain: 'Share again',
  sharePromptTitle: 'Share a guest pass',
  shareFailed: 'Couldn’t open sharing. Your pass is saved: share it again.',
  revocation: {
    action: 'Revoke',
    actionNamed: 'Revoke {{label}}',
    title: 'Revoke “{{label}}”?',
    message:
      'Its link stops working for everyone who has it. Someone who has already seen the code may still remember it.',
    confirm: 'Revoke pass',
  },
  link: {
    open: 'Open a pass link',
    message: 'Paste the link, or the whole message it came in.',
    field: 'Pass link',
    paste: 'Paste and open',
    submit: 'Open pass',
    missing: 'No pass link found. Copy it from the message and try again.',
    incomplete: 'This link is incomplete. Copy the whole link and try again.',
  },
  share: {
    title: 'Share guest pass',
    codes: 'Codes from {{name}}',
    codeRequired: 'Choose at least one code.',
    noCodes: {
      title: 'No code to share',
      message: 'A pass needs a code that hasn’t expired.',
      action: 'Edit codes',
    },
    validFor: 'Valid for',
    oneHour: '1 h',
    customDate: 'Date',
    customDateTitle: 'When does the pass end?',
    ends: 'Ends {{expiry}}. Your location isn’t shared.',
    endsWithCode:
      'Ends {{expiry}}, when a code in it expires. Your location isn’t shared.',
    label: 'Label',
    labelPlaceholder: 'Optional',
    labelHint: 'Your guest sees this label.',
    activePasses: 'Active passes',
    shareAgainHint: 'Tap a pass to share it again.',
    submit: 'Create and share',
    failures: {
      offline: 'You’re offline. Connect to create the pass.',
      unreachable:
        'The server didn’t answer, so no pass was created. Try again.',
      refused: 'The server didn’t accept the pass. Try again later.',
      noCodes: 'Choose at least one code that hasn’t expired.',
      pastExpiry: 'That end date has passed. Choose a later one.',
      tooLarge: 'That’s too many codes for one pass. Choose fewer.',
      storage: 'The pass wasn’t saved. Check your free storage and try again.',
    },
  },
  viewer: {
    title: 'Guest pass',
    loading: 'Opening the pass…',
    encrypted: 'End-to-end encrypted',
    encryptedDetail: 'Only people with this link can open it.',
    kept: 'Kept under Passes',
    keptDetail: 'Find it there until it ends.',
    pasteLink: 'Paste the link',
    removal: {
      action: 'Remove from Passes',
      title: 'Remove “{{label}}”?',
      message: 'You’ll need the link to open it again.',
      confirm: 'Remove',
    },
    unavailable: {
      title: 'This pass is no longer available',
      message: 'Ask the person who sent it for a new link.',
    },
    invalid: {
      title: 'This pass can’t be opened',
      message:
        'The link may have changed on its way to you. Ask the person who sent it to share it again.',
    },
    incomplete: {
      title: 'This link is incomplete',
      message:
        'Part of it was cut off. Copy the whole link from the message and paste it here.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Connect to the internet to open this pass.',
    },
    unreachable: {
      title: 'Couldn’t load the pass',
      message: 'The server didn’t answer. Check your connection and try again.',
    },
  },
};
