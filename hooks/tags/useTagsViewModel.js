import { countTagUses } from "../../utils/tags";
import { useCheckIns, useTags } from "../useAppStore";

export function useTagsViewModel() {
  const dayCountsByTagId = countTagUses(useCheckIns());
  const tags = useTags().map((tag) => ({ ...tag, dayCount: dayCountsByTagId.get(tag.id) ?? 0 }));

  return {
    hiddenTags: tags.filter(({ isHidden }) => isHidden),
    visibleTags: tags.filter(({ isHidden }) => !isHidden),
  };
}
