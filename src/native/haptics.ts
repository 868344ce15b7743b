import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../services/Haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
