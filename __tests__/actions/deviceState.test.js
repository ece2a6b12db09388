import { watchDeviceState } from "../../actions/deviceState";
import { createTestServices } from "../../test/services";

let services;
let stopWatching;

beforeEach(async () => {
  services = await createTestServices({ now: "2027-01-21T23:58:30Z" });
  stopWatching = watchDeviceState(services);
});

afterEach(() => stopWatching());

test("changes today exactly at midnight", async () => {
  await jest.advanceTimersByTimeAsync(89_999);
  expect(services.store.getState().today).toBe("2027-01-21");

  await jest.advanceTimersByTimeAsync(1);
  expect(services.store.getState().today).toBe("2027-01-22");
});

test("reads the locale again on return to the foreground", () => {
  const locale = { ...services.store.getState().locale, firstWeekday: 1 };
  services.localization.getLocale.mockReturnValue(locale);

  services.appLifecycle.emit("active");

  expect(services.store.getState().locale).toEqual(locale);
});

test("keeps the identity of an unchanged locale", () => {
  const { locale } = services.store.getState();

  services.appLifecycle.emit("active");

  expect(services.store.getState().locale).toBe(locale);
});

test("changes nothing after it is stopped", async () => {
  stopWatching();

  await jest.advanceTimersByTimeAsync(120_000);
  services.appLifecycle.emit("active");

  expect(services.store.getState().today).toBe("2027-01-21");
});
