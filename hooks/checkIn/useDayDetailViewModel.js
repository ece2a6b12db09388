import { useLocalSearchParams } from "expo-router";
import { isInEditWindow } from "../../utils/editWindow";
import { isValidDate } from "../../utils/localDates";
import { useTags, useToday } from "../useAppStore";
import { useDayEditor } from "./useDayEditor";

export function useDayDetailViewModel() {
  const { date } = useLocalSearchParams();
  const tags = useTags();
  const today = useToday();
  const editor = useDayEditor(date);

  return {
    date,
    editor,
    isEditable: isInEditWindow(date, today),
    isViewable: isValidDate(date) && date <= today,
    tags,
  };
}
