import { updateSettings } from "../../actions/settings";
import { useSaveAction } from "../useAction";
import { useSetting } from "../useAppStore";

/** Returns [value, saveValue] for the setting called name. */
export function useSettingState(name) {
  const runUpdateSettings = useSaveAction(updateSettings);

  return [useSetting(name), (value) => runUpdateSettings({ [name]: value })];
}
