import { createClock } from "../../platform/clock";
import { isValidDate } from "../../utils/localDates";

/** Returns a running clock that starts at the local time `?now=`, or at the real time without it. */
export function createStandIn({ now }) {
  const offsetMs = now === undefined ? 0 : parseLocalTime(now) - Date.now();

  return createClock({ getNow: () => new Date(Date.now() + offsetMs) });
}

function parseLocalTime(now) {
  const [date, time] = now.split("T");
  const epochMs = Date.parse(now);

  if (!isValidDate(date) || !time || Number.isNaN(epochMs)) {
    throw new RangeError(`now "${now}" is not a local date and time such as 2027-01-21T20:41`);
  }

  return epochMs;
}
