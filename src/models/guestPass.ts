import { array, object, string, type InferType } from 'yup';

import { i18n } from '../i18n';
import {
  codeLabelSchema,
  codeValueSchema,
  createTextSchema,
} from './fieldSchemas';
import type { LiveRevision } from './revision';

const MAX_PASS_LABEL_LENGTH = 40;

/** The content of a guest link's fragment. */
export interface PassLink {
  recordName: string;
  /** 32 bytes in base64url. */
  passKey: string;
}

/** A pass that this phone created. */
export interface GuestPass extends LiveRevision<'guestPass'>, PassLink {
  placeId: string;
  /**
   * The place's revision at creation. For a pass of recovered codes that is
   * already a tombstone, which must not revoke the pass.
   */
  placeRevisionId: string | null;
  codeIds: string[];
  /** Detects an edited code. Null once the store's record is deleted. */
  codeValuesHash: string | null;
  label: string;
  expiresAt: string;
  /** Revocation was requested; `storeState` tells whether it is complete. */
  revoked: boolean;
  /** What the store last confirmed. */
  storeState: 'unconfirmed' | 'stored' | 'deleted';
}

/** A pass that this phone opened. It holds the link and never the codes. */
export interface ReceivedPass extends LiveRevision<'receivedPass'>, PassLink {
  label: string;
  expiresAt: string;
  /** Whether the store served the pass when it last answered. */
  isAvailable: boolean;
}

const passLabelSchema = createTextSchema(MAX_PASS_LABEL_LENGTH);

/** The plaintext of a pass record. */
export const passPayloadSchema = object({
  label: passLabelSchema,
  codes: array(
    object({ label: codeLabelSchema, value: codeValueSchema }).required(),
  )
    .min(1)
    .required(),
  expiresAt: string()
    .datetime()
    .required()
    .test('isValidDate', value => !Number.isNaN(Date.parse(value))),
}).required();

export type PassPayload = InferType<typeof passPayloadSchema>;

export const passFormSchema = object({
  codeIds: array(string().required()).min(1, () =>
    i18n.t('passes.share.codeRequired'),
  ),
  // Formik validates an empty string as undefined.
  label: passLabelSchema.optional(),
});
