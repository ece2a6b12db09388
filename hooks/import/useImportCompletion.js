import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useShowToast } from "../../context/toast";
import { useSetting } from "../useAppStore";

/** After finishImport(), leaves the import screen: back to where it was opened, or else to Today. */
export function useImportCompletion() {
  const showToast = useShowToast();
  const [wasOnboardingDone] = useState(useSetting("onboardingDone"));
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    if (!isFinished) {
      return;
    }

    // An import during onboarding finishes it, which removes the route under this one.
    if (wasOnboardingDone) {
      router.back();
    } else {
      router.replace("/");
    }
  }, [isFinished, wasOnboardingDone]);

  function finishImport() {
    showToast({ message: "Your history is here" });
    setIsFinished(true);
  }

  return { finishImport, isFinished };
}
