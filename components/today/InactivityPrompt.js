import { SceneIllustration } from "../illustrations";
import { Card, layoutStyles, ThemedText } from "../ui";

export default function InactivityPrompt() {
  return (
    <Card style={layoutStyles.row}>
      <SceneIllustration name="sprout" size={52} />
      <ThemedText style={layoutStyles.fill} variant="rowTitle">
        It’s good to see you. Today is all there is to think about.
      </ThemedText>
    </Card>
  );
}
