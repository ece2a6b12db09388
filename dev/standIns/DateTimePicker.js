import { MIN_DATE } from "../../utils/localDates";

/** The browser's own date or time input. */
export function createStandIn() {
  return BrowserDateTimePicker;
}

function BrowserDateTimePicker({ colorScheme, maximumDate, mode, onChange, value }) {
  function handleChange({ target }) {
    if (target.value !== "" && !target.validity.rangeUnderflow) {
      onChange(target.value);
    }
  }

  return (
    <input
      aria-label={`Choose a ${mode}`}
      defaultValue={value}
      max={maximumDate}
      min={mode === "date" ? MIN_DATE : undefined}
      onChange={handleChange}
      style={{
        border: "1px solid gray",
        borderRadius: 14,
        colorScheme,
        font: "17px Manrope_600SemiBold",
        marginBottom: 16,
        padding: 12,
      }}
      type={mode}
    />
  );
}
