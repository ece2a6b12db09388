import { useState } from "react";

/**
 * Returns [displayedValue, requestChange] for a native control. A requested value is displayed
 * until onChange settles; otherwise the control would jump back to value during the save.
 */
export function usePendingValue(value, onChange) {
  const [pendingValue, setPendingValue] = useState(null);

  async function requestChange(nextValue) {
    setPendingValue(nextValue);
    await onChange(nextValue);
    setPendingValue(null);
  }

  return [pendingValue ?? value, requestChange];
}
