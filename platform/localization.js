import { getCalendars, getLocales, Weekday } from "expo-localization";

export const localization = {
  /** firstWeekday is 0 for Sunday. regionCode and uses24HourClock are null when unknown. */
  getLocale() {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();

    return {
      firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
      languageTag,
      regionCode,
      uses24HourClock: uses24hourClock,
    };
  },
};
