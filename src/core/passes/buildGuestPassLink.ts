import type { PassLink } from '../../models/guestPass';

export function buildGuestPassLink(
  storeUrl: string,
  { recordName, passKey }: PassLink,
): string {
  return `${storeUrl}/pass#${recordName}.${passKey}`;
}
