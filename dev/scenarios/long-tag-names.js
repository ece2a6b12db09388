import { BUILT_IN_TAGS } from "../../constants/builtInTags";
import { writeTags } from "../../storage/tagsTable";
import { scenario as patterns } from "./patterns";

const RENAMED_TAGS = BUILT_IN_TAGS.map(({ id, name }) => ({
  id,
  isHidden: false,
  name: `${name} on a work trip`,
}));

/** The history with patterns, in which every tag has a name of 20 to 30 characters. */
export const scenario = {
  history: patterns.history,
  prepareDatabase: (connection) => writeTags(connection, RENAMED_TAGS),
};
