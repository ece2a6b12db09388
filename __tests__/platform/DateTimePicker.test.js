import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createClock } from "../../platform/clock";
import DateTimePicker from "../../platform/DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
  default: jest.fn(() => null),
}));

// UTC+14. It differs from the time zone of Date, as it does on Hermes after travel.
const clock = createClock({ getTimeZone: () => "Pacific/Kiritimati" });
const onChange = jest.fn();
const onClose = jest.fn();

describe.each([
  ["ios", NativePicker],
  ["android", DateTimePickerAndroid.open],
])("on %s", (platform, nativeMock) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", platform);
  });

  function getNativeProps() {
    return nativeMock.mock.lastCall[0];
  }

  test("passes a date as local noon, and maximumDate as the end of its day", () => {
    render(createPicker({ maximumDate: "2027-01-21", value: "2027-01-16" }));

    expect(getNativeProps()).toMatchObject({
      maximumDate: new Date("2027-01-21T23:59+14:00"),
      value: new Date("2027-01-16T12:00+14:00"),
    });
  });

  test("offers no date before 1900", () => {
    render(createPicker());

    expect(clock.getLocalTime(getNativeProps().minimumDate).date).toBe("1900-01-01");
  });

  test.each(["00:00", "23:59"])("reports the local date of an instant at %s", (time) => {
    render(createPicker());

    getNativeProps().onValueChange({}, new Date(`2027-01-05T${time}+14:00`));

    expect(onChange).toHaveBeenCalledWith("2027-01-05");
  });

  test("passes a time in UTC", () => {
    render(createPicker({ mode: "time", value: "20:30" }));

    expect(getNativeProps().timeZoneName).toBe("UTC");
    expect(getNativeProps().value.toISOString()).toContain("T20:30");
  });

  test("reports a time as HH:mm", () => {
    render(createPicker({ mode: "time", value: "20:30" }));

    getNativeProps().onValueChange({}, new Date("2000-01-01T07:05Z"));

    expect(onChange).toHaveBeenCalledWith("07:05");
  });
});

test("the iOS picker follows colorScheme", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  render(createPicker({ colorScheme: "dark" }));

  expect(NativePicker.mock.lastCall[0].themeVariant).toBe("dark");
});

describe("the Android dialog", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    render(createPicker());
  });

  test("does not reopen on a render", () => {
    screen.rerender(createPicker({ value: "2027-01-05" }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test.each(["onDismiss", "onError", "onValueChange"])("calls onClose after %s", (callbackName) => {
    const [dialogProps] = DateTimePickerAndroid.open.mock.lastCall;

    dialogProps[callbackName]({}, new Date(2027, 0, 5));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("is dismissed on unmount", () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
});

function createPicker(props) {
  return (
    <DateTimePicker
      clock={clock}
      mode="date"
      onChange={onChange}
      onClose={onClose}
      value="2027-01-21"
      {...props}
    />
  );
}
