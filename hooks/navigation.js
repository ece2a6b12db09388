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

/** Opens the celebration sheet, unless badgeIds is empty. */
export function celebrateBadges(badgeIds) {
  if (badgeIds.length > 0) {
    router.push({ params: { badgeIds: badgeIds.join(",") }, pathname: "/celebration" });
  }
}
