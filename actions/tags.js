import { writeTags } from "../storage/tagsTable";
import { upsertItems } from "../utils/collections";
import { commitTransaction } from "./transaction";

/** Adds the tag, or replaces the one with the same id. */
export function saveTag(services, { id, isHidden, name }) {
  const tag = { id, isHidden, name };

  return commitTransaction(services, async (connection, { tags }) => {
    await writeTags(connection, [tag]);

    return { changes: { tags: upsertItems(tags, [tag], "id") } };
  });
}
