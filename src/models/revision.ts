/** Identifies one version of a record. Dates are ISO 8601 strings in UTC. */
export interface Revision {
  id: string;
  updatedAt: string;
  revisionId: string;
}

/** The fields common to every record that is not a tombstone. */
export interface LiveRevision<Type extends string> extends Revision {
  type: Type;
  isDeleted: false;
  createdAt: string;
}
