import { act, screen } from "@testing-library/react-native";
import { clearCheckIn } from "../../actions/checkIns";
import { createCheckIn, createCheckIns } from "../../test/builders";
import { failStatements, readOutcomesByDate } from "../../test/database";
import { renderApp, renderAppOnDevice } from "../../test/renderApp";
import { waitUntilIdle } from "../../test/rendering";
import { createSeededDevice } from "../../test/services";
import { pressButton } from "../../test/steps";

const GOOD_TODAY = { date: "2027-01-21", outcome: "good" };
const SETTINGS = { reminderEnabled: true };

test("an answer saves the day and opens Today", async () => {
  const services = await renderAppWithReminder({ initialUrl: "/settings" });

  await emitResponse(services, GOOD_TODAY);

  expect(screen).toHavePathname("/");
  expect(screen.getByLabelText("Current streak: 1 day")).toBeOnTheScreen();
});

test("an answer from a cold start is saved, and its badge is celebrated", async () => {
  const device = await createSeededDevice({
    checkIns: createCheckIns({ "2027-01-20": "challenging" }),
    settings: SETTINGS,
  });

  device.reminderTray.respond(GOOD_TODAY);
  await renderAppOnDevice(device);

  expect(await readOutcomesByDate(device.connection)).toMatchObject({ "2027-01-21": "good" });
  expect(screen).toHavePathname("/celebration");
});

test("a tap on the body opens Today from a nested screen and saves nothing", async () => {
  const services = await renderAppWithReminder({ initialUrl: "/settings" });
  await pressButton("About");

  await emitResponse(services, { date: "2027-01-21" });

  expect(screen).toHavePathname("/");
  expect(await readOutcomesByDate(services.connection)).toEqual({});
});

test("the 01-08 reminder answered at 01-09 00:10 is saved on 01-08", async () => {
  const services = await renderAppWithReminder({ now: "2027-01-09T00:10Z" });

  await emitResponse(services, { date: "2027-01-08", outcome: "challenging" });

  expect(await readOutcomesByDate(services.connection)).toEqual({ "2027-01-08": "challenging" });
  expect(screen.getByText("Friday, January 8 is saved as a challenging day")).toBeOnTheScreen();
});

test("answering Wednesday's reminder leaves Monday and Tuesday unlogged", async () => {
  const services = await renderAppWithReminder({ now: "2027-01-20T20:05Z" });
  services.reminderTray.dates = ["2027-01-18", "2027-01-19", "2027-01-20"];

  await emitResponse(services, { date: "2027-01-20", outcome: "good" });

  expect(await readOutcomesByDate(services.connection)).toEqual({ "2027-01-20": "good" });
  expect(services.reminderTray.dates).toEqual(["2027-01-18", "2027-01-19"]);
});

test("an answer outside the edit window saves nothing and says why", async () => {
  const services = await renderAppWithReminder();

  await emitResponse(services, { date: "2027-01-14", outcome: "good" });

  expect(await readOutcomesByDate(services.connection)).toEqual({});
  expect(screen.getByText(/January 14\. Only the last seven days/)).toBeOnTheScreen();
});

test("an answer for a date that has not started says so", async () => {
  const services = await renderAppWithReminder();

  await emitResponse(services, { date: "2027-01-22", outcome: "good" });

  expect(screen.getByText(/January 22 hasn’t started where you are/)).toBeOnTheScreen();
});

test("an answer replayed after a restart does not restore a cleared day", async () => {
  const services = await renderAppWithReminder();
  await emitResponse(services, GOOD_TODAY);
  await act(() => clearCheckIn(services, { date: "2027-01-21" }));

  await emitResponse(await services.restartApp(), GOOD_TODAY);

  expect(await readOutcomesByDate(services.connection)).toEqual({});
});

test("an answer does not overwrite an edit made after its delivery", async () => {
  const services = await renderAppWithReminder({
    checkIns: [createCheckIn({ date: "2027-01-20", updatedAt: "2027-01-20T21:00:00.000Z" })],
  });

  await emitResponse(services, { date: "2027-01-20", outcome: "challenging" });

  expect(await readOutcomesByDate(services.connection)).toEqual({ "2027-01-20": "good" });
});

test("an answer that cannot be saved shows the toast", async () => {
  const services = await renderAppWithReminder();
  failStatements(services.connection, /INTO check_ins/);

  await emitResponse(services, GOOD_TODAY);

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

async function emitResponse({ reminderTray }, response) {
  await act(async () => reminderTray.respond(response));
  await waitUntilIdle();
}

function renderAppWithReminder(options) {
  return renderApp({ settings: SETTINGS, ...options });
}
