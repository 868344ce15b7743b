import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../services/Clipboard';
import NativeSecureClipboard from './specs/NativeSecureClipboard';

export const clipboard: Clipboard = {
  copySecret: (text, timeoutMs) =>
    NativeSecureClipboard.copySecret(text, timeoutMs),
  readText: () => SystemClipboard.getString().catch(() => ''),
};
