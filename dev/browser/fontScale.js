import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

/** Simulates the system font scale of a phone, which react-native-web fixes at 1. */
export function simulateFontScale(fontScale) {
  if (!(fontScale > 0)) {
    throw new RangeError(`fontScale ${fontScale} is not a positive number`);
  }

  const setWindowFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  setWindowFontScale();
  // A resize replaces the dimensions object. This listener runs before those of the app.
  Dimensions.addEventListener("change", setWindowFontScale);

  for (const Component of [Text, TextInput]) {
    const renderUnscaled = Component.render;

    Component.render = (props, ref) =>
      renderUnscaled({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
  }
}

function getScaledStyle({ maxFontSizeMultiplier, style }, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);

  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}
