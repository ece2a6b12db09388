const SAMARITANS = { kind: "crisis", name: "Samaritans", phoneNumber: "116 123" };

/** Confirm every number with its provider before a release (docs/release.md). */
export const SUPPORT_REGIONS = [
  {
    lines: [{ kind: "eating", name: "Butterfly", phoneNumber: "1800 33 4673" }],
    name: "Australia",
    regionCode: "AU",
  },
  {
    lines: [{ kind: "eating", name: "NEDIC", phoneNumber: "1-866-633-4220" }],
    name: "Canada",
    regionCode: "CA",
  },
  {
    lines: [{ kind: "eating", name: "Bodywhys", phoneNumber: "01 210 7906" }, SAMARITANS],
    name: "Ireland",
    regionCode: "IE",
  },
  {
    lines: [{ kind: "eating", name: "Beat (England)", phoneNumber: "0808 801 0677" }, SAMARITANS],
    name: "United Kingdom",
    regionCode: "GB",
  },
  {
    lines: [
      { kind: "eating", name: "ANAD", phoneNumber: "1-888-375-7767" },
      {
        kind: "eating",
        name: "National Alliance for Eating Disorders",
        phoneNumber: "1-866-662-1235",
      },
      { kind: "crisis", name: "988 Lifeline", phoneNumber: "988" },
    ],
    name: "United States",
    regionCode: "US",
  },
];
