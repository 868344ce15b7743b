export const photos = {
  title: 'Photos',
  count_one: '{{count}} photo',
  count_other: '{{count}} photos',
  position: 'Photo {{position}} of {{photoCount}}',
  camera: 'Camera',
  library: 'Library',
  adding: 'Adding',
  limitReached: 'A place can have up to {{maxCount}} photos.',
  unreadable_one:
    'That file isn’t a photo Doorpin can read. Try another, or take a new one.',
  unreadable_other:
    '{{count}} of those files aren’t photos Doorpin can read. Try others.',
  pickerFailed: 'Couldn’t open that photo. Try again.',
  damaged: 'This photo can’t be shown.',
  previous: 'Previous photo',
  next: 'Next photo',
  zoom: 'Zoom in or out',
  remove: 'Remove photo',
  removal: {
    title: 'Remove this photo?',
    message: 'It’s deleted from Doorpin. Your photo library isn’t changed.',
    confirm: 'Remove',
  },
  takePhoto: 'Take photo',
  cameraFailed: 'The camera isn’t available. Try again, or use Library.',
  cameraPermission: {
    request: {
      title: 'Use your camera?',
      message:
        'A photo helps you find the right door, and it’s encrypted with the place.',
      action: 'Continue',
    },
    blocked: {
      title: 'Camera access is off',
      message:
        'Allow the camera for Doorpin in Settings, or choose a photo from your library.',
      action: 'Open Settings',
    },
  },
};
