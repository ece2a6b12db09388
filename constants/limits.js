/** Number of editable dates, counting today. */
export const EDIT_WINDOW_DAYS = 7;

export const MAX_NOTE_LENGTH = 280;

export const MAX_TAG_NAME_LENGTH = 30;

export const MIN_CHECK_INS_FOR_STATS = 3;

/** Applies to an imported file and, for a zip archive, to its uncompressed contents. */
export const MAX_IMPORT_MEGABYTES = 25;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export const MAX_IMPORT_ROWS = 100_000;

export const MAX_DIAGNOSTIC_EVENTS = 500;
