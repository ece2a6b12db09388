import { deleteCheckIns, writeCheckIns } from "../storage/checkInsTable";
import { findByDate, replaceByDate } from "../utils/datedRecords";
import { assertInEditWindow } from "../utils/editWindow";
import { addDays } from "../utils/localDates";
import { fillMissingDetails, normalizeNote } from "../utils/notes";
import { calculateBestStreak } from "../utils/streaks";
import { writeAchievements } from "./achievements";
import { commitTransaction } from "./transaction";

// Every action here resolves to { newBadgeIds, removedCheckIn }.

/** Sets the outcome of date. An existing check-in keeps its other fields. */
export function saveCheckIn(services, { date, outcome }) {
  return commitCheckInEdit(services, ({ checkIns, timestamp, today }) => {
    assertInEditWindow(date, today);
    const checkIn = findByDate(checkIns, date) ?? {
      createdAt: timestamp,
      date,
      note: null,
      tagIds: [],
    };

    return { savedCheckIn: { ...checkIn, outcome, updatedAt: timestamp } };
  });
}

/**
 * Sets the note of date, unless its check-in has been cleared. There is no edit window check,
 * because a note that was started before midnight is saved to its date after midnight.
 */
export function saveNote(services, { date, note }) {
  return commitCheckInEdit(services, ({ checkIns, timestamp }) => {
    const checkIn = findByDate(checkIns, date);

    if (!checkIn) {
      return {};
    }

    return { savedCheckIn: { ...checkIn, note: normalizeNote(note), updatedAt: timestamp } };
  });
}

/** Adds the tag to the check-in of date, or removes it, unless that check-in has been cleared. */
export function setTagSelected(services, { date, isSelected, tagId }) {
  return commitCheckInEdit(services, ({ checkIns, timestamp, today }) => {
    assertInEditWindow(date, today);
    const checkIn = findByDate(checkIns, date);

    if (!checkIn) {
      return {};
    }

    const otherIds = checkIn.tagIds.filter((id) => id !== tagId);
    const tagIds = isSelected ? [...otherIds, tagId] : otherIds;

    return { savedCheckIn: { ...checkIn, tagIds, updatedAt: timestamp } };
  });
}

export function clearCheckIn(services, { date }) {
  return commitCheckInEdit(services, ({ checkIns, today }) => {
    assertInEditWindow(date, today);

    return { removedCheckIn: findByDate(checkIns, date) };
  });
}

/**
 * Reverts clearCheckIn. If the date has been logged again since, the newer check-in stays, and
 * only gets back a note or tags that it lacks.
 */
export function reinsertCheckIn(services, removedCheckIn) {
  return commitCheckInEdit(services, ({ checkIns }) => {
    const checkIn = findByDate(checkIns, removedCheckIn.date) ?? removedCheckIn;

    return { savedCheckIn: fillMissingDetails(checkIn, removedCheckIn) };
  });
}

/** Moves the check-in of date to the date before, unless that date has its own. */
export function moveCheckInToPreviousDate(services, { date }) {
  return commitCheckInEdit(services, ({ checkIns, timestamp, today }) => {
    const previousDate = addDays(date, -1);
    const checkIn = findByDate(checkIns, date);
    assertInEditWindow(previousDate, today);

    if (!checkIn || findByDate(checkIns, previousDate)) {
      return {};
    }

    return {
      removedCheckIn: checkIn,
      savedCheckIn: { ...checkIn, date: previousDate, updatedAt: timestamp },
    };
  });
}

/**
 * Commits the { removedCheckIn, savedCheckIn } that planEdit returns, each optional, together
 * with the achievements that follow from it.
 */
function commitCheckInEdit(services, planEdit) {
  const timestamp = services.clock.getTimestamp();
  const today = services.clock.getToday();

  return commitTransaction(services, async (connection, state) => {
    let { checkIns } = state;
    const { removedCheckIn = null, savedCheckIn } = planEdit({ checkIns, timestamp, today });
    const minBestStreak = calculateBestStreak(checkIns, today);

    if (removedCheckIn) {
      await deleteCheckIns(connection, [removedCheckIn.date]);
      checkIns = replaceByDate(checkIns, removedCheckIn.date, []);
    }

    if (savedCheckIn) {
      await writeCheckIns(connection, [savedCheckIn]);
      checkIns = replaceByDate(checkIns, savedCheckIn.date, [savedCheckIn]);
    }

    const { changes, newBadgeIds } = await writeAchievements(
      connection,
      { ...state, checkIns },
      { isBackdated: false, minBestStreak, timestamp, today }
    );

    return { changes: { ...changes, checkIns }, result: { newBadgeIds, removedCheckIn } };
  });
}
