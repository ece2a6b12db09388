import { fireEvent, screen } from "@testing-library/react-native";
import { createCheckIns } from "../../test/builders";
import { failStatements, readNotesByDate } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { advanceTime } from "../../test/rendering";
import { changeAppState, enterText, pressButton } from "../../test/steps";

const TODAY = "2027-01-21";
const LABEL = "What made today hard?";
const CHECK_INS = createCheckIns({ [TODAY]: "challenging" });

test("there is no note field before a check-in", async () => {
  await renderApp();

  expect(screen.queryByLabelText(LABEL)).toBeNull();
});

describe("a note being typed", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ checkIns: CHECK_INS });
    enterText(LABEL, "Late lunch");
  });

  test("is counted against a limit of 280 characters", () => {
    expect(screen.getByText("10/280")).toBeOnTheScreen();
    expect(screen.getByLabelText(LABEL)).toHaveProp("maxLength", 280);
  });

  test("is saved only after a pause", async () => {
    await advanceTime(400);
    enterText(LABEL, "Late lunch again");
    await advanceTime(400);
    expect(await readNotesByDate(app.connection)).toEqual({ [TODAY]: null });

    await advanceTime(100);
    expect(await readNotesByDate(app.connection)).toEqual({ [TODAY]: "Late lunch again" });
  });

  test("is saved on blur", async () => {
    fireEvent(screen.getByLabelText(LABEL), "blur");
    await advanceTime(0);

    expect(await readNotesByDate(app.connection)).toEqual({ [TODAY]: "Late lunch" });
  });

  test("is saved on backgrounding", async () => {
    await changeAppState(app, "background");

    expect(await readNotesByDate(app.connection)).toEqual({ [TODAY]: "Late lunch" });
  });

  test("is saved on unmount", async () => {
    screen.unmount();
    await advanceTime(0);

    expect(await readNotesByDate(app.connection)).toEqual({ [TODAY]: "Late lunch" });
  });

  test("stays visible after a switch to Good day", async () => {
    await pressButton("Good day");

    expect(screen.getByDisplayValue("Late lunch")).toBeOnTheScreen();
  });

  test("stays in the field after a failed save", async () => {
    const stopFailing = failStatements(app.connection, /INTO check_ins/);
    await advanceTime(500);
    stopFailing();

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue("Late lunch");
  });

  test("is saved on backgrounding after a failed save", async () => {
    const stopFailing = failStatements(app.connection, /INTO check_ins/);
    await advanceTime(500);
    stopFailing();

    await changeAppState(app, "background");

    expect(await readNotesByDate(app.connection)).toEqual({ [TODAY]: "Late lunch" });
  });
});

describe("a note typed 100 ms before midnight", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ checkIns: CHECK_INS, now: "2027-01-21T23:59:55Z" });
    await advanceTime(Date.parse("2027-01-21T23:59:59.900Z") - app.clock.getNow());
    enterText(LABEL, "Late snack");
    await advanceTime(200);
  });

  test("is saved to the date on which it was started", async () => {
    await advanceTime(500);

    expect(await readNotesByDate(app.connection)).toEqual({ [TODAY]: "Late snack" });
  });

  test("does not appear in the field of the new date", async () => {
    await pressButton("Challenging day");

    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue("");
  });
});
