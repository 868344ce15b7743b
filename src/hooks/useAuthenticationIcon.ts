import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { useLock } from '../reducers/LockProvider';

/** Returns the icon of the phone's authentication method. */
export function useAuthenticationIcon(): LucideIcon {
  switch (useLock().authenticationMethod) {
    case 'face':
      return ScanFace;
    case 'fingerprint':
      return FingerprintPattern;
    default:
      return LockKeyholeOpen;
  }
}
