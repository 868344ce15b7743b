export const deleteAll = {
  title: 'Delete all data',
  promptTitle: 'Delete all your data',
  deleting: 'Deleting…',
  cancel: 'Keep my data',
  scope: {
    title: 'Delete from where?',
    message: 'Sync is on, so your other devices have a copy.',
    thisPhone: {
      title: 'This phone only',
      subtitle: 'Your other devices keep everything',
    },
    everyDevice: {
      title: 'Every device',
      subtitle: 'Also deletes your synced copy',
    },
  },
  confirmation: {
    neverSynced: {
      title: 'Delete all data?',
      message:
        'Every place, code and photo is erased, reminders stop and your guest passes are revoked. This can’t be undone.',
      confirm: 'Delete everything',
    },
    thisPhone: {
      title: 'Delete all data on this phone?',
      message:
        'Every place, code and photo is erased here, reminders stop and this phone’s guest passes are revoked. Your synced copy stays, but changes that haven’t synced are lost.',
      confirm: 'Delete from this phone',
    },
    everyDevice: {
      title: 'Delete all data on every device?',
      message:
        'Every place, code and photo is erased here now, and on your other devices when they next sync. Your guest passes are revoked with them. This can’t be undone.',
      confirm: 'Delete from every device',
    },
  },
  plusRemains: 'You keep Doorpin Plus.',
  failures: {
    notStarted: {
      title: 'Deletion didn’t start',
      message:
        'Doorpin has to sync first. Check your connection and try again.',
    },
    notUploaded: {
      title: 'Not deleted everywhere yet',
      message:
        'Your places are gone from this phone, but sync couldn’t finish. Check your connection and try again.',
    },
    storage: {
      title: 'Couldn’t delete everything',
      message: 'Check your free storage and try again.',
    },
  },
};
