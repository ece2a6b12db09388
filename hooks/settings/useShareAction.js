import { useAction } from "../useAction";
import { useSingleFlight } from "../useSingleFlight";

/** Binds an action that opens the share sheet, of which only one can be open. */
export function useShareAction(action) {
  return useSingleFlight(useAction(action, "Couldn’t share the file, try again"));
}
