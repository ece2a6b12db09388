import { BackupDirectorySettings, BackupFailureMessage } from "../components/settings";
import { ListGroup, ListRow, Screen, ThemedText, TitleBar, usePopRoute } from "../components/ui";
import { useDateFormatter } from "../context/locale";
import { useBackupsViewModel } from "../hooks/backups/useBackupsViewModel";

export default function BackupsRoute() {
  const { backups, directory, failure, openBackup } = useBackupsViewModel();
  const { formatDate } = useDateFormatter();
  const popRoute = usePopRoute();

  return (
    <Screen>
      <TitleBar onBack={popRoute} title="Daily backups" />
      <ThemedText color="secondaryText">
        Lovage makes a backup on each day you open it, and keeps the last seven. They live on this
        phone, so export a copy now and then.
      </ThemedText>
      <BackupFailureMessage failure={failure} />
      {directory.isSupported ? <BackupDirectorySettings directory={directory} /> : null}
      <ListGroup title="On this phone">
        {backups.map((file) => (
          <ListRow
            icon="history"
            key={file.name}
            onPress={() => openBackup(file)}
            title={formatDate(file.date, "date")}
          />
        ))}
        {backups.length === 0 ? (
          <ListRow
            icon="history"
            subtitle="The first one follows your first check-in"
            title="No backups yet"
          />
        ) : null}
      </ListGroup>
    </Screen>
  );
}
