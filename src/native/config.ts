import { Platform } from 'react-native';
import Config from 'react-native-config';

import { version } from '../../package.json';
import type { AppConfig } from '../services/AppConfig';

export const config: AppConfig = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  version,
  storeUrl: `https://${Config.STORE_HOST}`,
};
