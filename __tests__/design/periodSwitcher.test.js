import { AccessibilityInfo } from "react-native";
import { createCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { pressButton } from "../../test/steps";

test("announces the month that an arrow opens, and not the initial month", async () => {
  await renderApp({ checkIns: createCheckIns({ "2026-12-30": "good" }), initialUrl: "/calendar" });

  await pressButton("Previous month");

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["December 2026"]]);
});
