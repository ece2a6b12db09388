import { StyleSheet } from "react-native";
import { CHALLENGING, GOOD } from "../../constants/outcomes";
import { SPACING } from "../../design";
import { ThemedText } from "../ui";

const MESSAGES = {
  [CHALLENGING]: "Noted. Tomorrow is a new day.",
  [GOOD]: "Saved. Take a moment to notice what helped.",
  unlogged: "A good day is one when you ate with care and attention. You decide what that means.",
};

export default function OutcomeMessage({ outcome }) {
  return (
    <ThemedText color="secondaryText" isCentered style={styles.message}>
      {MESSAGES[outcome ?? "unlogged"]}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: "center", maxWidth: 400, paddingVertical: SPACING.xxs },
});
