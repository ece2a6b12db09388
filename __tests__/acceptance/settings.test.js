import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { PALETTES } from "../../design";
import { createConsecutiveCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { waitUntilIdle } from "../../test/rendering";
import {
  enterText,
  getButton,
  isSwitchOn,
  openTab,
  pickOption,
  pressButton,
  setSwitch,
  skipOnboarding,
} from "../../test/steps";

const CHECK_INS = createConsecutiveCheckIns(5, "2027-01-21");
const LIGHT_ONLY_COLORS = Object.values(PALETTES.light).filter(
  (color) => !Object.values(PALETTES.dark).includes(color)
);

test("9: with permission denied, the switch returns to off and the hint appears", async () => {
  await renderApp({ notificationPermission: "denied" });

  await openTab("Settings");
  await setSwitch("Daily reminder", true);

  expect(isSwitchOn("Daily reminder")).toBe(false);
  expect(getButton("Open settings")).toBeOnTheScreen();
});

test("10: dark appearance on a light phone renders every screen in the dark palette", async () => {
  await renderApp({
    checkIns: CHECK_INS,
    initialUrl: "/settings",
    settings: { weightEnabled: true },
  });
  expect(listLightColors()).not.toEqual([]);

  await pickOption("Appearance", "dark");

  for (const pathname of [
    "/settings",
    "/",
    "/calendar",
    "/stats",
    "/badges",
    "/weight",
    "/about",
    "/privacy",
    "/support",
    "/delete-data",
    "/weight/entry",
    "/day/2027-01-20",
  ]) {
    act(() => router.navigate(pathname));
    await waitUntilIdle();

    expect(screen).toHavePathname(pathname);
    expect({ lightColors: listLightColors(), pathname }).toEqual({ lightColors: [], pathname });
  }
});

test("11: deleting all data shows onboarding, and later the Stats empty state", async () => {
  await renderApp({ checkIns: CHECK_INS });

  await openTab("Settings");
  await pressButton("Delete all data");
  enterText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete everything");

  expect(screen).toHavePathname("/onboarding");
  expect(router.canGoBack()).toBe(false);
  await skipOnboarding();
  await openTab("Stats");
  expect(screen.getByText("Patterns appear after a few check-ins.")).toBeOnTheScreen();
});

function listLightColors() {
  return screen.root
    .findAll(({ type }) => typeof type === "string")
    .flatMap(({ props }) => Object.values(StyleSheet.flatten(props.style) ?? {}))
    .filter((value) => LIGHT_ONLY_COLORS.includes(value));
}
