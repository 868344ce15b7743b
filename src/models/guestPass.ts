import type { LiveRevision } from './revision';

/** A pass that this phone created. */
export interface GuestPass extends LiveRevision<'guestPass'> {
  placeId: string;
  recordName: string;
  codeIds: string[];
  label: string;
  expiresAt: string;
  revoked: boolean;
  /** 32 bytes in base64url. */
  passKey: string;
}

/** A pass that this phone opened. It holds the link and never the codes. */
export interface ReceivedPass extends LiveRevision<'receivedPass'> {
  recordName: string;
  passKey: string;
  label: string;
  expiresAt: string;
}
