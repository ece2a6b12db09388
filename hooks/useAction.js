import { useServices } from "../context/services";
import { useShowToast } from "../context/toast";

export const SAVE_FAILURE_MESSAGE = "Couldn't save, try again";

/**
 * Binds action to the services. The bound function resolves to { isSuccess, result } and never
 * rejects: a failure shows failureMessage as a toast.
 */
export function useAction(action, failureMessage) {
  const services = useServices();
  const showToast = useShowToast();

  return async function runAction(input) {
    try {
      return { isSuccess: true, result: await action(services, input) };
    } catch {
      showToast({ message: failureMessage });

      return { isSuccess: false };
    }
  };
}

export function useSaveAction(action) {
  return useAction(action, SAVE_FAILURE_MESSAGE);
}
