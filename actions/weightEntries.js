import { deleteWeightEntries, writeWeightEntries } from "../storage/weightEntriesTable";
import { findPartitionIndex } from "../utils/ordering";
import { compareWeightEntries } from "../utils/weightSummary";
import { commitTransaction } from "./transaction";

/** Adds the entry, or replaces the one with the same id. createdAt defaults to now. */
export function saveWeightEntry(services, { createdAt, date, id, valueKg }) {
  const entry = { createdAt: createdAt ?? services.clock.getTimestamp(), date, id, valueKg };

  return commitTransaction(services, async (connection, state) => {
    await writeWeightEntries(connection, [entry]);

    const weightEntries = omitEntry(state.weightEntries, id);
    const index = findPartitionIndex(
      weightEntries,
      (other) => compareWeightEntries(other, entry) > 0
    );
    weightEntries.splice(index, 0, entry);

    return { changes: { weightEntries } };
  });
}

export function deleteWeightEntry(services, { id }) {
  return commitTransaction(services, async (connection, state) => {
    await deleteWeightEntries(connection, [id]);

    return { changes: { weightEntries: omitEntry(state.weightEntries, id) } };
  });
}

function omitEntry(weightEntries, id) {
  return weightEntries.filter((entry) => entry.id !== id);
}
