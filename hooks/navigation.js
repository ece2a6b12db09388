import { router } from "expo-router";

// router.navigate, unlike router.push, opens a route only once on a double tap.

export function openToday() {
  if (router.canDismiss()) {
    router.dismissAll();
  }

  router.navigate("/");
}

export function openDay(date) {
  router.navigate(`/day/${date}`);
}

export function openBadge(badgeId) {
  router.navigate(`/badge/${badgeId}`);
}

/** Opens the tag form. params is { tagId } to edit a tag, or { date } to add one to that date. */
export function openTagForm(params) {
  router.navigate({ params, pathname: "/tags/edit" });
}
