import {
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

import type { Locale } from '../services/Locale';

export const locale: Locale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  usesMetricSystem,
  uses24HourClock,
};
