const PHONE = { insets: { bottom: 34, top: 47 }, viewport: { width: 390, height: 844 } };
const SMALL_PHONE = { insets: { bottom: 0, top: 20 }, viewport: { width: 320, height: 568 } };
const TABLET = { insets: { bottom: 20, top: 24 }, viewport: { width: 820, height: 1180 } };

/** The devices that screenshots simulate. query is added to the search parameters of each state. */
const DEVICES = {
  "390x844": PHONE,
  "320x568": SMALL_PHONE,
  "820x1180": TABLET,
  "390x844-large-text": { ...PHONE, query: { fontScale: 2 } },
  "320x568-large-text": { ...SMALL_PHONE, query: { fontScale: 2 } },
};

module.exports = { DEVICES };
