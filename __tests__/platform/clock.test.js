import { createClock } from "../../platform/clock";

test.each([
  ["UTC", { date: "2027-01-08", time: "00:05" }],
  ["Asia/Kathmandu", { date: "2027-01-08", time: "05:50" }],
  ["Pacific/Auckland", { date: "2027-01-08", time: "13:05" }],
  ["Pacific/Honolulu", { date: "2027-01-07", time: "14:05" }],
])("converts 2027-01-08T00:05Z to the local time in %s", (timeZone, expectedLocalTime) => {
  const clock = createClock({
    getNow: () => new Date("2027-01-08T00:05Z"),
    getTimeZone: () => timeZone,
  });

  expect(clock.getLocalTime()).toEqual(expectedLocalTime);
});

test("reads the system time and time zone by default", () => {
  jest.setSystemTime(new Date(2027, 0, 8, 23, 59));

  expect(createClock().getLocalTime()).toEqual({ date: "2027-01-08", time: "23:59" });
});
