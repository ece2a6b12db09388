import { Mutex } from "async-mutex";
import { useEffect, useEffectEvent } from "react";
import { waitUntilUnlocked } from "../../actions/appLock";
import { refreshLocalTime } from "../../actions/deviceState";
import { recordFailure } from "../../actions/failures";
import { isReplayedResponse, markResponseHandled } from "../../actions/reminderResponses";
import { useDateFormatter } from "../../context/locale";
import { useServices } from "../../context/services";
import { useShowToast } from "../../context/toast";
import { isInEditWindow } from "../../utils/editWindow";
import { describeOutcome } from "../../utils/textFormats";
import { useSaveOutcome } from "../checkIn/useSaveOutcome";
import { openToday } from "../navigation";

/** Opens Today for each tap on a reminder, and saves the outcome of a tapped button. */
export function useReminderResponses() {
  const services = useServices();
  const saveOutcome = useSaveOutcome();
  const showToast = useShowToast();
  const { formatDate } = useDateFormatter();

  async function saveAnswer({ date, outcome }) {
    const today = services.clock.getToday();
    const dateLabel = formatDate(date, "weekdayAndDate");

    if (date > today) {
      showToast({
        message: `${dateLabel} hasn’t started where you are now, so nothing was saved.`,
      });
    } else if (!isInEditWindow(date, today)) {
      showToast({
        message: `That reminder was for ${dateLabel}. Only the last seven days can be logged, so nothing was saved.`,
      });
    } else if ((await saveOutcome(date, outcome)) && date !== today) {
      showToast({ message: `${dateLabel} is saved as a ${describeOutcome(outcome)}` });
    }
  }

  const handleResponse = useEffectEvent(async (response) => {
    await waitUntilUnlocked(services);

    if (isReplayedResponse(services, response)) {
      return;
    }

    await refreshLocalTime(services);
    openToday();

    if (response.outcome) {
      await saveAnswer(response);
    }

    await markResponseHandled(services, response);
  });

  useEffect(() => {
    const mutex = new Mutex();

    try {
      return services.reminderTray.subscribe((response) =>
        mutex.runExclusive(() => handleResponse(response))
      );
    } catch (error) {
      recordFailure(services, "reminder-sync-failed", error);

      return undefined;
    }
  }, [services]);
}
