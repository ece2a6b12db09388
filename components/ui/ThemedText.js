import { StyleSheet, Text } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { TYPOGRAPHY } from "../../design";
import { selectStyles } from "./selectStyles";

/** color is a palette key and variant is a key of TYPOGRAPHY. */
export default function ThemedText({
  color = "text",
  isCentered = false,
  style,
  variant = "body",
  ...textProps
}) {
  const colorStyles = useColorStyles();

  return (
    <Text
      style={[selectStyles(styles, variant, { centered: isCentered }), colorStyles[color], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: "center" } });

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
);
