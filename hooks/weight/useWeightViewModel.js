import { useState } from "react";
import { summarizeWeight } from "../../utils/weightSummary";
import { useAppStore, useSetting, useToday } from "../useAppStore";
import { useDeleteWeightEntry } from "./useDeleteWeightEntry";

const DEFAULT_DAY_COUNT = 30;

export function useWeightViewModel() {
  const weightEntries = useAppStore((state) => state.weightEntries);
  const today = useToday();
  const unit = useSetting("weightUnit");
  const deleteEntry = useDeleteWeightEntry();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { entries, points } = summarizeWeight({ dayCount, today, weightEntries });

  return {
    dayCount,
    deleteEntry,
    entries,
    entriesNewestFirst: [...entries].reverse(),
    hasEntries: weightEntries.length > 0,
    points,
    setDayCount,
    today,
    unit,
  };
}
