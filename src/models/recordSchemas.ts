import { boolean, number, object, string, type Schema } from 'yup';

import type { Code } from './code';
import {
  categorySchema,
  codeLabelSchema,
  codeValueSchema,
  latitudeSchema,
  longitudeSchema,
  notesSchema,
  placeNameSchema,
  radiusSchema,
  tagsSchema,
} from './fieldSchemas';
import type { Photo } from './photo';
import type { Place } from './place';
import type { Tombstone } from './record';

/** A record of one of the types that a sync or a backup carries. */
type PortableRecord = Place | Code | Photo | Tombstone;

const ID_PATTERN = /^[\w-]{21}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;

const idSchema = string().defined().matches(ID_PATTERN);

const timestampSchema = string()
  .defined()
  .test({
    name: 'timestamp',
    skipAbsent: true,
    test: value =>
      TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value)),
  });

const revisionSchema = object({
  id: idSchema,
  updatedAt: timestampSchema,
  revisionId: idSchema,
  isDeleted: boolean().required(),
});

const liveRevisionSchema = revisionSchema.shape({ createdAt: timestampSchema });

const placeSchema = liveRevisionSchema.shape({
  name: placeNameSchema,
  category: categorySchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  savedLat: latitudeSchema.nullable(),
  savedLng: longitudeSchema.nullable(),
  radiusM: radiusSchema,
  reminderOn: boolean().required(),
  isCodeShownOnArrival: boolean().required(),
  tags: tagsSchema,
  notes: notesSchema,
  contactId: string().defined().nullable(),
});

const codeSchema = liveRevisionSchema.shape({
  placeId: idSchema,
  label: codeLabelSchema,
  value: codeValueSchema,
  expiresAt: timestampSchema.nullable(),
  sortIndex: number().integer().required(),
});

const photoSchema = liveRevisionSchema.shape({ placeId: idSchema });

const LIVE_SCHEMAS = new Map<unknown, Schema>([
  ['place', placeSchema],
  ['code', codeSchema],
  ['photo', photoSchema],
]);

/**
 * Validates a record from outside this phone. Returns `value` itself, with any
 * fields of later releases, or null. It never coerces a value and never throws.
 */
export function parseVaultRecord(value: unknown): PortableRecord | null {
  const { type, isDeleted } = (value ?? {}) as Partial<PortableRecord>;
  const liveSchema = LIVE_SCHEMAS.get(type);
  if (liveSchema === undefined) {
    return null;
  }
  try {
    const schema = isDeleted ? revisionSchema : liveSchema;
    schema.validateSync(value, { strict: true, disableStackTrace: true });
    return value as PortableRecord;
  } catch {
    // A yup error holds the rejected value, so it must not propagate.
    return null;
  }
}
