import { localization } from "../../platform/localization";

/** The language tag is malformed, so the first component that formats a date throws. */
export const scenario = {
  services: {
    localization: { getLocale: () => ({ ...localization.getLocale(), languageTag: "not a tag" }) },
  },
};
