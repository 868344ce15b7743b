export const companions = {
  title: 'Shortcuts, widget and watch',
  shortcuts: {
    title: 'Shortcut setup',
    switch: 'Open places by voice',
    disclosure: {
      ios: 'Place names go to Siri and Apple. Codes and pins never do.',
      android:
        'Place names go to your launcher and voice assistant. Codes and pins never do.',
    },
    phrase: '“Open {{name}} in Doorpin”',
    instructions: {
      ios: 'Say it to Siri, or use the Shortcuts app.',
      android:
        'Say it to your assistant, if it supports app shortcuts, or touch and hold the Doorpin icon.',
    },
    safety: 'A code is never spoken. You unlock to see it.',
  },
  widget: {
    title: 'Widget',
    previewLabel: 'Example of the widget, showing the name of a place',
    nearest: 'Nearest',
    heading: 'Your nearest place, one tap away',
    message: 'The widget shows a name, never a code.',
    instructions: {
      ios: 'Touch and hold your Home Screen, choose Add Widget, then Doorpin.',
      android: 'Touch and hold your home screen, choose Widgets, then Doorpin.',
    },
    location: 'It follows you when location is allowed all the time.',
  },
  watch: {
    title: 'Watch',
    previewLabel: 'Example of the watch app, showing places and then a code',
    previewCode: '1234#',
    switch: 'Show codes on watch',
    disclosure: 'Sends an encrypted copy of your nearest places’ codes.',
    promptTitle: 'Send your codes to your watch',
    safety:
      'A code shows only while the watch is unlocked on your wrist, and hides after 60 seconds.',
    status: {
      checking: {
        title: 'Looking for your watch…',
        message: 'Keep it near this phone.',
      },
      ready: {
        title: 'Your watch is ready',
        message: 'It updates when you unlock Doorpin.',
      },
      notSetUp: {
        title: 'Open Doorpin on your watch',
        message: 'Install it there and open it once.',
      },
      notPaired: {
        title: 'No watch found',
        message: 'Pair a watch with this phone and keep it nearby.',
      },
      failed: {
        title: 'Couldn’t check your watch',
        message: 'Tap to try again.',
      },
    },
  },
};
