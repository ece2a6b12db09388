import { Button } from "../ui";
import PromptCard from "./PromptCard";

export default function MoveToYesterdayPrompt({ onAccept, onDismiss }) {
  return (
    <PromptCard
      message="You checked in after midnight, so it was saved for today."
      onDismiss={onDismiss}
      title="Was this about yesterday?"
    >
      <Button icon="moon" isPill label="Move to yesterday" onPress={onAccept} variant="secondary" />
    </PromptCard>
  );
}
