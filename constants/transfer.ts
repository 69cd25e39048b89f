export const MEGABYTE = 1_000_000;
export const GIGABYTE = 1000 * MEGABYTE;

/** Applies to a ZIP file and to the sum of its members' unpacked sizes. */
export const MAX_ARCHIVE_BYTES = 20 * GIGABYTE;
export const MAX_ARCHIVE_MEMBER_COUNT = 200_000;
/** Applies to a CSV or JSON file, and to the sum of those that are read from a ZIP. */
export const MAX_TEXT_BYTES = 100 * MEGABYTE;
export const MAX_PHOTO_BYTES = 50 * MEGABYTE;
export const MAX_IMPORT_ENTRY_COUNT = 100_000;

export const EXPORT_FORMAT_NAME = 'hanamaru';
/** Every released version must stay importable. tests/fixtures/ holds an export of each. */
export const EXPORT_FORMAT_VERSION = 1;

export const PDF_PHOTO_EDGE_PX = 420;
