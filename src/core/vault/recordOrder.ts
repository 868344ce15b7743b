import type { Code } from '../../models/code';
import type { LiveRecord } from '../../models/record';
import type { Revision } from '../../models/revision';

/** Compares by UTF-16 code unit, which gives every device the same order. */
function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** The greater `updatedAt` is newer, then the greater `revisionId`. */
export function isNewerRevision(
  candidate: Revision,
  current: Revision | undefined,
): boolean {
  if (current === undefined) {
    return true;
  }
  const order =
    Date.parse(candidate.updatedAt) - Date.parse(current.updatedAt) ||
    compareStrings(candidate.revisionId, current.revisionId);
  return order > 0;
}

export function compareByCreation(
  first: LiveRecord,
  second: LiveRecord,
): number {
  return (
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id)
  );
}

export function compareCodes(first: Code, second: Code): number {
  return first.sortIndex - second.sortIndex || compareByCreation(first, second);
}
