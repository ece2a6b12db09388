import { createCheckIns } from "../../test/builders";
import { readOutcomesByDate } from "../../test/database";
import { createFakeDevice } from "../../test/fakeDevice";
import { renderAppOnDevice } from "../../test/renderApp";
import { advanceTime } from "../../test/rendering";
import { createSeededDevice } from "../../test/services";
import { changeAppState, getButton, pressButton } from "../../test/steps";

const LOCK_TIMEOUT_MS = 60 * 1000;

/** The database, and what only reads a value. Every other service, present or future, is failed. */
const EXCLUDED_SERVICE_NAMES = [
  "appLifecycle",
  "clock",
  "connection",
  "createId",
  "DateTimePicker",
  "diagnostics",
  "localization",
  "openConnection",
];
const SERVICE_NAMES = Object.keys(createFakeDevice()).filter(
  (name) => !EXCLUDED_SERVICE_NAMES.includes(name)
);

describe.each([
  ["throws", throwError],
  ["rejects", async () => throwError()],
])("a check-in saves when every call %s", (_name, fail) => {
  test.each([...SERVICE_NAMES.map((name) => [name, [name]]), ["every service", SERVICE_NAMES]])(
    "in %s",
    async (_serviceName, failingNames) => {
      const device = await createSeededDevice({
        checkIns: createCheckIns({ "2027-01-20": "good" }),
        settings: {
          appLockEnabled: true,
          backupDirectoryUri: "content://tree/Lovage",
          reminderEnabled: true,
        },
      });
      failingNames.forEach((name) => replaceMethods(device[name], fail));
      await renderAppOnDevice(device);
      // Runs the daily backup, a second unlock and the reminder's repair.
      await changeAppState(device, "background");
      await advanceTime(LOCK_TIMEOUT_MS);
      await changeAppState(device, "active");

      await pressButton("Good day");

      expect(getButton("Good day")).toBeSelected();
      expect(await readOutcomesByDate(device.connection)).toMatchObject({ "2027-01-21": "good" });
    }
  );
});

function throwError() {
  throw new Error("service is unavailable");
}

function replaceMethods(service, fail) {
  for (const [name, value] of Object.entries(service)) {
    if (typeof value === "function") {
      // These two return no promise, so they can only throw.
      service[name] = ["openDirectory", "subscribe"].includes(name) ? throwError : fail;
    } else if (value instanceof Object) {
      replaceMethods(value, fail);
    }
  }
}
