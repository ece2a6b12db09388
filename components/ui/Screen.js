import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SPACING } from "../../design";
import { layoutStyles } from "./layoutStyles";
import ScreenFrame from "./ScreenFrame";

const CARET_TO_KEYBOARD_DISTANCE = 96;

/** A scrolling screen. With hasTextInput, the focused input stays above the keyboard. */
export default function Screen({ children, footer, hasTextInput = false, isTab }) {
  const scrollProps = {
    children,
    contentContainerStyle: [layoutStyles.column, styles.content],
    keyboardShouldPersistTaps: "handled",
  };

  return (
    <ScreenFrame footer={footer} isTab={isTab}>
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
});
