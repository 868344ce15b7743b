import { BackHandler } from 'react-native';

import type { BackButton } from '../services/BackButton';

export const backButton: BackButton = {
  interceptPress(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  },

  exitApp: () => BackHandler.exitApp(),
};
