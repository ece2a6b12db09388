import { useDateFormatter } from "../../context/locale";
import { SceneIllustration } from "../illustrations";
import { Button, IllustratedMessage, Screen } from "../ui";

/** The error screen for a corrupt database. backup is that of useRecovery. */
export default function RecoveryScreen({ backup, canPickDirectory, onRecover, onRetry }) {
  const { formatDate } = useDateFormatter();

  if (backup === undefined) {
    return <Screen />;
  }

  const advice = backup
    ? `Lovage made a backup on ${formatDate(backup.date, "date")}, and can carry on from there.`
    : "There is no backup on this phone. You can start again, and restore a file you exported.";
  // backupDirectoryUri is a device setting, so no backup restores it.
  const directoryAdvice = canPickDirectory
    ? " If you had a backup folder, choose it again in Settings."
    : "";

  return (
    <Screen
      footer={
        <>
          <Button label={backup ? "Restore the backup" : "Start again"} onPress={onRecover} />
          <Button label="Try again" onPress={onRetry} variant="plain" />
        </>
      }
    >
      <IllustratedMessage
        illustration={<SceneIllustration name="flower" />}
        isProminent
        message={`${advice} The damaged file is kept.${directoryAdvice}`}
        title="Your history file is damaged"
      />
    </Screen>
  );
}
