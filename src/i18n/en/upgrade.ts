export const upgrade = {
  plus: 'Plus',
  cardFooter: 'Pay once · keep forever',
  title: 'Room for every door',
  message: 'The free version holds {{codeCount}} codes. Plus has no limit.',
  pendingSaveMessage:
    'The free version holds {{codeCount}} codes. What you entered is saved as soon as you upgrade.',
  ownedTitle: 'You have Plus',
  ownedMessage: 'Thank you. It’s yours for good, with nothing more to pay.',
  activated: 'Plus is on. Thank you!',
  benefits: {
    codes: { title: 'Unlimited codes', subtitle: 'Every door, gate and lock' },
    sync: { title: 'Private sync', subtitle: 'Encrypted across your devices' },
    noAds: {
      title: 'No subscription, no ads',
      subtitle: 'And no tracking, ever',
    },
  },
  loadingPrice: 'Getting the price',
  buy: 'Buy for {{price}}',
  waiting: 'Waiting for the store',
  restore: 'Restore purchase',
  restored: 'Plus is restored.',
  notices: {
    unavailable: {
      title: 'Can’t reach the store',
      message: 'Check your connection and try again.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Plus turns on by itself once the payment is approved.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You weren’t charged.',
    },
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Try again. If you were charged, use Restore purchase.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'Sign in to the store account that bought Plus and try again.',
    },
  },
};
