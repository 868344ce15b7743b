import { Buffer } from 'react-native-quick-crypto';

// Without a global `Buffer`, fast-text-encoding throws and catches an error on
// every decode, and does not replace invalid UTF-8 with U+FFFD.
Object.assign(globalThis, { Buffer });
