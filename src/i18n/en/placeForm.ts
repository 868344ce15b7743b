export const placeForm = {
  title: 'New place',
  editTitle: 'Edit place',
  progress: 'Step {{position}} of {{stepCount}}',
  next: 'Next',
  discard: {
    add: {
      title: 'Discard this place?',
      message: 'It isn’t saved yet. You’ll lose everything you entered.',
    },
    edit: {
      title: 'Discard your changes?',
      message: 'The place and its codes stay as they were.',
    },
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  name: {
    tab: 'Place',
    title: 'What’s this place?',
    message: 'Pick a name you’ll know at a glance.',
    label: 'Name',
    category: 'Category',
  },
  pin: {
    tab: 'Pin',
    title: 'Where’s the door?',
    message: 'Drag the pin onto the entrance.',
    status: {
      searching: 'Finding you',
      missing: 'Tap the map to drop the pin',
      placed: 'Tap to move pin',
    },
    map: 'Map',
    move: {
      north: 'Move the pin {{distance}} north',
      east: 'Move the pin {{distance}} east',
      south: 'Move the pin {{distance}} south',
      west: 'Move the pin {{distance}} west',
    },
    accuracy: '±{{distance}}',
    locate: 'Move the pin to my location',
    radius: 'Remind me within',
    skip: 'Skip pin',
    remove: 'Remove pin',
    allow: 'Allow location',
    useApproximate: 'Use approximate location',
    placeManually: 'Place it myself',
    systemFailed:
      'That didn’t work. Turn on location in your phone’s settings.',
    notices: {
      undetermined: {
        title: 'At the door now?',
        message: 'Doorpin uses your location to put the pin where you stand.',
      },
      denied: {
        title: 'Location isn’t allowed',
        message: 'Reminders need it. You can still place the pin yourself.',
      },
      blocked: {
        title: 'Location isn’t allowed',
        message:
          'Allow it in Settings to get reminders. You can still place the pin yourself.',
      },
      off: {
        title: 'Location is off',
        message:
          'Turn it on to get reminders. You can still place the pin yourself.',
      },
      approximate: {
        title: 'Precise location is off',
        message:
          'Turn it on in Settings to find your door, or place the pin yourself.',
      },
      noFix: {
        title: 'Can’t find you',
        message: 'Step outside and try again, or place the pin yourself.',
      },
      impreciseFix: {
        title: 'Can’t find your exact spot',
        message: 'Your location could be off by {{distance}}.',
      },
    },
  },
  codes: {
    tab: 'Codes',
    title: 'Add the codes',
    message: 'Numbers, letters and symbols all work.',
    position: 'Code {{position}}',
    label: 'Label',
    labelPlaceholder: 'Optional',
    value: 'Code',
    add: 'Add another code',
    addFirst: 'Add a code',
    masked: 'Saved codes are hidden',
    maskedValue: 'Code hidden. Reveal it to edit',
    removal: {
      button: 'Remove {{codeName}}',
      title: 'Remove {{codeName}}?',
      message:
        'It’s deleted when you save, and any guest pass that includes it stops working.',
      confirm: 'Remove',
    },
  },
  keys: {
    insert: 'Type {{character}}',
    fullKeyboard: 'Use the full keyboard',
    numberPad: 'Use the number pad',
  },
  expiry: {
    label: 'Expires',
    never: 'Never',
    title: 'When does it expire?',
    untilDay: 'Works until the end of {{expiry}}.',
    untilTime: 'Works until {{expiry}}.',
    setTime: 'Set a time',
    clear: 'Never expires',
    inPast: 'That time has passed. Choose a later one.',
  },
  details: {
    tab: 'Details',
    title: 'Finishing touches',
    message: 'All of these are optional.',
    notes: 'Notes',
    notesPlaceholder: 'Floor, buzzer, how the door opens',
  },
  reminder: {
    withCode: 'Shows the code on your lock screen',
    withoutCode: 'Alerts you and keeps the code hidden',
    needsPin: 'Add a pin to get the code when you arrive',
    previewLabel: 'Example reminder: {{title}}. {{body}}',
    previewBody: '{{name}}: ••••',
    previewTime: 'now',
  },
  tags: {
    label: 'Tags',
    create: 'New tag',
    name: 'Tag',
    add: 'Add tag',
  },
  quickAdd: {
    withPin: 'Saves a pin where you are now.',
    withoutPin: 'No location yet. You can add a pin later.',
    saved: 'Place saved.',
  },
};
