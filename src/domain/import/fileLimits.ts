export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Counts the rows below the headings that are not empty. */
export const MAX_ROW_COUNT = 10_000;

/** Counts the headings that are not empty. */
export const MAX_COLUMN_COUNT = 200;
