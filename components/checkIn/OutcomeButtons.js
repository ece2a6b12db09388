import { StyleSheet, View } from "react-native";
import { OUTCOMES } from "../../constants/outcomes";
import { SPACING } from "../../design";
import { selectStyles, useLayoutMode } from "../ui";
import OutcomeButton from "./OutcomeButton";

export default function OutcomeButtons({
  isTall = false,
  longPressAction,
  onSelect,
  selectedOutcome,
}) {
  const { isLargeText } = useLayoutMode();

  return (
    <View style={selectStyles(styles, "container", { sideBySide: !isLargeText })}>
      {OUTCOMES.map((outcome) => (
        <OutcomeButton
          isSelected={outcome === selectedOutcome}
          isTall={isTall}
          key={outcome}
          longPressAction={longPressAction}
          onPress={() => onSelect(outcome)}
          outcome={outcome}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, zIndex: 1 },
  sideBySide: { flexDirection: "row" },
});
