export const privacy = {
  title: 'Privacy',
  heading: 'Your codes are yours',
  message:
    'There’s no account and no ads, and we don’t track you. We can’t read your codes, and neither can Apple or Google.',
  sections: {
    onPhone: 'On your phone',
    optional: 'Only if you choose',
    others: 'What others can see',
  },
  topics: {
    encryption: {
      title: 'What you save is encrypted',
      text: 'Codes, names, notes, pins and photos. Your face, fingerprint or passcode opens them in the app.',
    },
    reminders: {
      title: 'Reminders show the code',
      text: 'They work without unlocking Doorpin, so anyone who sees your lock screen at the door may read it. You can hide the code for each place.',
    },
    location: {
      title: 'Arrival is detected here',
      text: 'We never learn where you are. To tell when you arrive, your phone holds its last position and up to 20 nearby pins, unencrypted and without names.',
    },
    clipboard: {
      title: 'Copied codes clear',
      text: 'Other apps can paste a copied code for 60 seconds. On Android, clearing can be late, and a keyboard or linked computer may keep a copy.',
    },
    passes: {
      title: 'Guest passes',
      text: 'The codes you share are uploaded encrypted, with no place name or pin. Anyone with the link can open them, and nobody else.',
    },
    sync: {
      title: 'Sync',
      text: 'Places, codes and photos are uploaded encrypted. The sync key stays on your devices, and end-to-end encrypted in your iCloud Keychain or Google backup.',
    },
    backups: {
      title: 'Backups',
      text: 'A backup is encrypted with your passphrase and goes only where you save it.',
    },
    companions: {
      title: 'Shortcuts, widget and watch',
      text: 'Your assistant and the widget get place names, and never a code. Your watch gets an encrypted copy of your codes.',
    },
    server: {
      title: 'Our server',
      text: 'With passes or sync, it sees your internet address and the number, kind, size and time of the encrypted items. It keeps no log of visits.',
    },
    maps: {
      title: 'Maps and addresses',
      text: 'Apple or Google sees the map area you view, a contact’s address you look up, and a pin you get directions to. On Android, Google’s map also sends its own usage data.',
    },
    purchases: {
      title: 'Buying Plus',
      text: 'Your app store handles the payment and tells Doorpin whether you own Plus. We never see your card. Google Play also collects its own usage data.',
    },
  },
};
