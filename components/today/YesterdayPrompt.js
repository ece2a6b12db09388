import { View } from "react-native";
import { OUTCOMES, SHORT_OUTCOME_LABELS } from "../../constants/outcomes";
import { createThemedStyles } from "../../context/theme";
import { LAYOUT, RADIUS, SPACING } from "../../design";
import { OutcomeMarker } from "../checkIn";
import { layoutStyles, selectStyles, ThemedText, Touchable, useLayoutMode } from "../ui";
import PromptCard from "./PromptCard";

export default function YesterdayPrompt({ onAccept, onDismiss }) {
  const styles = useStyles();
  const { isCompact, isLargeText } = useLayoutMode();

  return (
    <PromptCard onDismiss={onDismiss} title="And how was yesterday?">
      <View style={layoutStyles.wrappingRow}>
        {OUTCOMES.map((outcome) => (
          <Touchable
            aria-label={`Yesterday was ${outcome}`}
            key={outcome}
            onPress={() => onAccept(outcome)}
            style={selectStyles(styles, "button", { equalWidth: !isCompact && !isLargeText })}
          >
            <OutcomeMarker outcome={outcome} size={22} />
            <ThemedText variant="label">{SHORT_OUTCOME_LABELS[outcome]}</ThemedText>
          </Touchable>
        ))}
      </View>
    </PromptCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADIUS.pill,
    flexDirection: "row",
    flexGrow: 1,
    gap: SPACING.xs,
    minHeight: LAYOUT.minTouchTarget,
    paddingHorizontal: SPACING.sm,
  },
  equalWidth: { flexBasis: "45%" },
}));
