import { setTagSelected } from "../../actions/checkIns";
import { playHaptic } from "../../actions/haptics";
import { useServices } from "../../context/services";
import { openTagForm } from "../navigation";
import { useSaveAction } from "../useAction";
import { useCheckIns, useTags } from "../useAppStore";

/** Returns the props of TagPicker for checkIn, which is null for an unlogged date. */
export function useTagPicker(checkIn) {
  const services = useServices();
  const checkIns = useCheckIns();
  const tags = useTags();
  const runSetTagSelected = useSaveAction(setTagSelected);
  const date = checkIn?.date;

  function toggleTag({ id, isSelected }) {
    playHaptic(services, "selection");
    runSetTagSelected({ date, isSelected: !isSelected, tagId: id });
  }

  return {
    checkIn,
    checkIns,
    onAddTag: () => openTagForm({ date }),
    onToggleTag: toggleTag,
    tags,
  };
}
