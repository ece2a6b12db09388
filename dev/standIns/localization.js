import { localization } from "../../platform/localization";
import { DAYS_PER_WEEK } from "../../utils/localDates";

/** In a browser, expo-localization reports no firstWeekday, or numbers it differently from a phone. */
export function createStandIn() {
  function getLocale() {
    const locale = localization.getLocale();
    // firstDay is 1 for Monday through 7 for Sunday. Not every browser has getWeekInfo.
    const firstDay = new Intl.Locale(locale.languageTag).getWeekInfo?.().firstDay ?? DAYS_PER_WEEK;

    return { ...locale, firstWeekday: firstDay % DAYS_PER_WEEK };
  }

  return { getLocale };
}
