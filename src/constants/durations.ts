export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const REVEAL_TIMEOUT_MS = 60 * SECOND_MS;
export const CLIPBOARD_TIMEOUT_MS = 60 * SECOND_MS;
export const AUTO_LOCK_TIMEOUT_MS = 30 * SECOND_MS;
/** Maximum age of a successful prompt that still authorizes Copy or Share. */
export const AUTHENTICATION_MAX_AGE_MS = 60 * SECOND_MS;
