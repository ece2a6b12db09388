import { useRef } from "react";

/** Wraps task, which must not reject, so that a call is ignored while an earlier one is running. */
export function useSingleFlight(task) {
  const isRunningRef = useRef(false);

  return async function runTask(input) {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      await task(input);
      isRunningRef.current = false;
    }
  };
}
