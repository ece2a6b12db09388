import { StyleSheet } from "react-native";
import { useColors } from "../../context/theme";
import * as iconModule from "./icons";

// A copy, because ESLint's import/namespace rule rejects a computed key on a module namespace.
const ICONS = { ...iconModule };

/** A decorative icon. name is an export of ./icons and color is a palette key or a hex color. */
export default function Icon({ color = "text", name, size = 20, strokeWidth = 2 }) {
  const colors = useColors();
  const Glyph = ICONS[name];

  return (
    <Glyph
      aria-hidden
      color={colors[color] ?? color}
      size={size}
      strokeWidth={strokeWidth}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
