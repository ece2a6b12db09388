import { useServices } from "../context/services";
import { useShowToast } from "../context/toast";

/**
 * Binds action to the services. The bound function resolves to { isSaved, result } and never
 * rejects: a failure shows the toast.
 */
export function useSaveAction(action) {
  const services = useServices();
  const showToast = useShowToast();

  return async function runAction(input) {
    try {
      return { isSaved: true, result: await action(services, input) };
    } catch {
      showToast({ message: "Couldn't save, try again" });

      return { isSaved: false };
    }
  };
}
