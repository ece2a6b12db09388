import { Button } from "../ui";
import PromptCard from "./PromptCard";

export default function WeekPrompt({ onAccept, onDismiss }) {
  return (
    <PromptCard
      message="Look back at last week, if you like."
      onDismiss={onDismiss}
      title="A new week has started"
    >
      <Button icon="week" isPill label="See your week" onPress={onAccept} variant="secondary" />
    </PromptCard>
  );
}
