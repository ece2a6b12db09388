import { saveNote } from "../../actions/checkIns";
import { recordFailure } from "../../actions/failures";
import { playHaptic } from "../../actions/haptics";
import { createCheckIns } from "../../test/builders";
import { failStatements } from "../../test/database";
import { createTestServices } from "../../test/services";

test("the event of a failed save holds no user data", async () => {
  const services = await createTestServices({
    checkIns: createCheckIns({ "2027-01-21": "challenging" }),
  });
  failStatements(services.connection, /INSERT/, new Error("cannot bind challenging, Late lunch"));

  await expect(saveNote(services, { date: "2027-01-21", note: "Late lunch" })).rejects.toThrow(
    "cannot bind"
  );

  expect(services.diagnostics.events).toEqual([
    { errorName: "Error", occurredAt: "2027-01-21T20:00:00.000Z", type: "save-failed" },
  ]);
});

test("nothing is recorded while diagnosticsEnabled is false", async () => {
  const services = await createTestServices({ settings: { diagnosticsEnabled: false } });

  recordFailure(services, "render-failed", new Error("render failed"));

  expect(services.diagnostics.events).toEqual([]);
});

test("a thrown null is recorded without throwing", async () => {
  const services = await createTestServices();

  recordFailure(services, "render-failed", null);

  expect(services.diagnostics.events).toMatchObject([{ errorName: "Unknown" }]);
});

test("a failed haptic is recorded and does not reject", async () => {
  const services = await createTestServices();
  services.haptics.play.mockRejectedValue(new Error("haptics unavailable"));

  await playHaptic(services, "confirmation");

  expect(services.diagnostics.events).toMatchObject([{ type: "haptic-failed" }]);
});
