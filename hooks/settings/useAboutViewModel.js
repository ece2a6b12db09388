import { setDiagnosticsEnabled } from "../../actions/settings";
import { useSaveAction } from "../useAction";
import { useSetting } from "../useAppStore";

export function useAboutViewModel() {
  return {
    areDiagnosticsEnabled: useSetting("diagnosticsEnabled"),
    setDiagnosticsEnabled: useSaveAction(setDiagnosticsEnabled),
  };
}
