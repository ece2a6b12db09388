import { screen } from "@testing-library/react-native";
import { createCheckIns } from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { changeAppState, isSwitchOn, pickDateTime, pressButton, setSwitch } from "../../test/steps";

const OPTIONS = {
  initialUrl: "/settings",
  now: "2027-01-21T18:00Z",
  settings: { reminderEnabled: true },
};

test("a time chosen in onboarding is scheduled on Start", async () => {
  const { reminderScheduler } = await renderApp({ isFreshInstall: true });

  await pressButton("Skip");
  await setSwitch("Daily reminder", true);
  await pickDateTime(/^Time/, "21:30");
  await pressButton("Start");

  expect(reminderScheduler.scheduledItems).toMatchObject([
    { startDate: "2027-01-21", time: "21:30" },
  ]);
});

test("the next reminder moves from today to tomorrow when its time has passed", async () => {
  await renderApp(OPTIONS);
  expect(screen.getByText("Next: today around 8:00 PM")).toBeOnTheScreen();

  await pickDateTime(/^Time/, "07:30");

  expect(screen.getByText("Next: tomorrow around 7:30 AM")).toBeOnTheScreen();
});

test("the next reminder is tomorrow when today is logged", async () => {
  await renderApp({ ...OPTIONS, checkIns: createCheckIns({ "2027-01-21": "good" }) });

  expect(screen.getByText("Next: tomorrow around 8:00 PM")).toBeOnTheScreen();
});

test("a revoked permission turns the switch off, with a hint that opens system settings", async () => {
  const services = await renderApp(OPTIONS);
  expect(isSwitchOn("Daily reminder")).toBe(true);

  services.reminderScheduler.permission = "denied";
  await changeAppState(services, "active");
  await pressButton("Open settings");

  expect(isSwitchOn("Daily reminder")).toBe(false);
  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});
