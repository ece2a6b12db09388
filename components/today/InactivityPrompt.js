import { SceneIllustration } from "../illustrations";
import { IllustratedCard, ThemedText } from "../ui";

export default function InactivityPrompt() {
  return (
    <IllustratedCard illustration={<SceneIllustration name="sprout" size={52} />}>
      <ThemedText variant="rowTitle">
        It’s good to see you. Today is all there is to think about.
      </ThemedText>
    </IllustratedCard>
  );
}
