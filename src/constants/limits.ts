export const MAX_PLACE_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
export const MAX_TAG_LENGTH = 30;
export const MAX_TAG_COUNT = 20;
export const MAX_CODE_LABEL_LENGTH = 30;
export const MAX_CODE_VALUE_LENGTH = 64;

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 500;
export const DEFAULT_RADIUS_M = 100;

export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_BYTE_COUNT = 2_000_000;

export const MAX_FREE_CODE_COUNT = 3;
export const MAX_REGION_COUNT = 20;
