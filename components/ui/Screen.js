import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SPACING } from "../../design";
import { layoutStyles } from "./layoutStyles";
import ScreenFrame from "./ScreenFrame";
import ThemedText from "./ThemedText";
import { useLayoutMode } from "./useLayoutMode";

const CARET_TO_KEYBOARD_DISTANCE = 96;

/**
 * A scrolling screen that ends with footnote, above footer. With hasTextInput, the focused
 * input stays above the keyboard.
 */
export default function Screen({ children, footer, footnote, hasTextInput = false, isTab }) {
  const { isCompact, isLargeText } = useLayoutMode();
  // A fixed footer in large text can cover half of a compact screen.
  const isFooterFixed = !(isCompact && isLargeText);
  const scrollProps = {
    children: (
      <>
        {children}
        {footnote ? (
          <ThemedText
            color="secondaryText"
            isCentered
            style={[styles.footnote, footer && styles.footnoteAboveFooter]}
            variant="footnote"
          >
            {footnote}
          </ThemedText>
        ) : null}
        {footer && !isFooterFixed ? <View style={styles.scrollingFooter}>{footer}</View> : null}
      </>
    ),
    contentContainerStyle: [layoutStyles.column, styles.content],
    keyboardShouldPersistTaps: "handled",
  };

  return (
    <ScreenFrame footer={isFooterFixed ? footer : null} isTab={isTab}>
      {hasTextInput ? (
        <KeyboardAwareScrollView bottomOffset={CARET_TO_KEYBOARD_DISTANCE} {...scrollProps} />
      ) : (
        <ScrollView {...scrollProps} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.lg },
  footnote: { marginTop: "auto" },
  footnoteAboveFooter: { marginBottom: -SPACING.md },
  scrollingFooter: { gap: SPACING.xs, marginTop: "auto", paddingTop: SPACING.md },
});
