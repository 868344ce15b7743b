import type { PassLink } from '../../models/guestPass';
import type { Services } from '../../services/Services';

/** Reading a record needs no access token. */
const EMPTY_ACCESS_TOKEN = '';

/** Resolves null when the record is missing. */
export function downloadPassRecord(
  { createRemoteStore }: Pick<Services, 'createRemoteStore'>,
  { recordName }: PassLink,
): Promise<Uint8Array | null> {
  return createRemoteStore(EMPTY_ACCESS_TOKEN).get(recordName);
}
