import { useIsFocused, useNavigation } from "expo-router";
import { useEffect, useState } from "react";

/**
 * Returns a function that pops the calling route once, however often it is called. The pop waits
 * for focus: Android's Back may already have popped the route, or another route may cover it.
 */
export function usePopRoute() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isPopRequested, setIsPopRequested] = useState(false);

  useEffect(() => {
    if (isPopRequested && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isPopRequested, navigation]);

  return () => setIsPopRequested(true);
}
