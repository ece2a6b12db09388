import { useState } from "react";
import { getPeriodError, getRecentPeriod } from "../../utils/report/reportPeriod";
import { useCheckIns, useToday } from "../useAppStore";

const CUSTOM = "custom";
const PRESETS = [
  { label: "30 days", value: 30 },
  { label: "90 days", value: 90 },
  { label: "Year", value: 365 },
  { label: "Custom", value: CUSTOM },
];

/** Holds the chosen period. Custom dates start as those of the previous preset. */
export function useReportPeriod() {
  const checkIns = useCheckIns();
  const today = useToday();
  const [dayCount, setDayCount] = useState(30);
  const [customPeriod, setCustomPeriod] = useState(null);
  const period = customPeriod ?? getRecentPeriod({ checkIns, dayCount, today });

  function selectPreset(value) {
    if (value === CUSTOM) {
      setCustomPeriod(period);
    } else {
      setCustomPeriod(null);
      setDayCount(value);
    }
  }

  return {
    changeDates: (dates) => setCustomPeriod({ ...period, ...dates }),
    errorMessage: getPeriodError(period),
    isCustom: customPeriod !== null,
    period,
    preset: customPeriod ? CUSTOM : dayCount,
    presets: PRESETS,
    selectPreset,
    today,
  };
}
