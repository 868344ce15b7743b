import Share from 'react-native-share';

import type { ShareSheet } from '../services/ShareSheet';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
