import { useState } from "react";
import { Platform, TextInput } from "react-native";
import { createThemedStyles, useActiveColorScheme, useColors } from "../../context/theme";
import { RADIUS, SPACING, TYPOGRAPHY } from "../../design";
import { selectStyles } from "./selectStyles";

/** An outlined TextInput. label is its accessible name. */
export default function TextField({ hasError = false, label, onBlur, style, ...inputProps }) {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      aria-label={label}
      cursorColor={colors.good}
      keyboardAppearance={colorScheme}
      onBlur={handleBlur}
      onFocus={() => setIsFocused(true)}
      placeholderTextColor={colors.secondaryText}
      // Android draws selectionColor without adding transparency.
      selectionColor={Platform.OS === "android" ? `${colors.goodAccent}66` : colors.goodAccent}
      selectionHandleColor={colors.good}
      style={[selectStyles(styles, "input", { focused: isFocused, invalid: hasError }), style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  focused: { borderColor: colors.text },
  input: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    color: colors.text,
    // lineHeight is omitted: it moves the text of a single-line input off center on iOS.
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  invalid: { borderColor: colors.danger },
}));
