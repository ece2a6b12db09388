import { createElement } from "react";

/** Exposes props on a host element. It cannot import React Native: the node project loads it. */
export default function FakeDateTimePicker(props) {
  return createElement("DateTimePicker", { ...props, testID: "date-time-picker" });
}
