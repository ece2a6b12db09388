import { Button } from "../ui";
import PromptCard from "./PromptCard";

export default function ExportPrompt({ onAccept, onDismiss }) {
  return (
    <PromptCard
      message="Your history lives only on this phone."
      onDismiss={onDismiss}
      title="Keep a copy somewhere safe"
    >
      <Button icon="share" isPill label="Export a backup" onPress={onAccept} variant="secondary" />
    </PromptCard>
  );
}
