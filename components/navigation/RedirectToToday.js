import { router, useFocusEffect } from "expo-router";

/** Leaves a route that has nothing to show, such as a deep link with an invalid parameter. */
export default function RedirectToToday() {
  useFocusEffect(dismissToToday);

  return null;
}

function dismissToToday() {
  router.dismissTo("/");
}
