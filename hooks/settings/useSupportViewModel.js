import { callPhoneNumber } from "../../actions/links";
import { useLocale } from "../../context/locale";
import { listSupportRegions } from "../../utils/supportRegions";
import { useAction } from "../useAction";

export function useSupportViewModel() {
  const { regionCode } = useLocale();

  return {
    call: useAction(
      callPhoneNumber,
      "The call didn’t start. You can dial the number on any phone."
    ),
    regions: listSupportRegions(regionCode),
  };
}
