export const EXPORT_APP_ID = "lovage";

/** A new optional field keeps this version. Any other change of the format raises it. */
export const EXPORT_FORMAT_VERSION = 1;
