import { useState } from "react";
import { useClearDay } from "../checkIn/useClearDay";
import { useToday } from "../useAppStore";

/** Returns a function that clears the date that was today on mount, even after midnight. */
export function useClearToday() {
  const [date] = useState(useToday());

  return useClearDay(date);
}
