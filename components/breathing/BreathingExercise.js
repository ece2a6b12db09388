import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import { Button, CircleButton, FadeIn, IllustratedMessage, Screen } from "../ui";
import BreathingCircle from "./BreathingCircle";
import FeelingQuestion from "./FeelingQuestion";
import FeelingSuggestion from "./FeelingSuggestion";

/** Three steps: breathing, a question and a suggestion. timer is from useBreathingTimer. */
export default function BreathingExercise({
  goodCheckIn,
  onClose,
  timer: { phase, progress, skip },
}) {
  const [feeling, setFeeling] = useState(null);

  return (
    <Screen footer={feeling ? <Button label="Done" onPress={onClose} /> : null}>
      <View style={styles.header}>
        <CircleButton icon="close" label="Close" onPress={onClose} variant="surface" />
        {feeling ? null : <Button label="Skip" onPress={phase ? skip : onClose} variant="plain" />}
      </View>
      {phase ? (
        <IllustratedMessage
          illustration={<BreathingCircle phase={phase} progress={progress} />}
          isProminent
          message="One minute to notice how you feel. If you’re hungry, eating is a good answer."
          title={phase.instruction}
        />
      ) : (
        <FadeIn key={feeling?.label} style={styles.step}>
          {feeling ? (
            <FeelingSuggestion feeling={feeling} goodCheckIn={goodCheckIn} />
          ) : (
            <FeelingQuestion onSelect={setFeeling} />
          )}
        </FadeIn>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
    marginRight: -SPACING.md,
    paddingTop: SPACING.md,
  },
  step: { flexGrow: 1, gap: SPACING.sm, justifyContent: "center" },
});
