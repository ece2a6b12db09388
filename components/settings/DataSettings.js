import { useDateFormatter } from "../../context/locale";
import { Icon, LinkRow, ListGroup, ListRow } from "../ui";

/** data is the result of useDataSettings. */
export default function DataSettings({
  data: { backupFailure, lastExportStartedOn, lastImport, pickImportFile },
}) {
  const { formatDate } = useDateFormatter();

  return (
    <ListGroup title="Your data">
      <LinkRow
        href="/export"
        icon="share"
        subtitle={
          lastExportStartedOn
            ? `Last started ${formatDate(lastExportStartedOn, "shortDate")}`
            : "A backup file or a spreadsheet"
        }
        title="Export data"
      />
      <ListRow icon="download" onPress={pickImportFile} title="Restore or import" />
      {lastImport ? (
        <LinkRow
          href="/undo-import"
          icon="undo"
          subtitle={lastImport.fileName}
          title="Undo last import"
        />
      ) : null}
      <LinkRow
        accessory={backupFailure ? <Icon color="danger" name="alert" /> : null}
        href="/backups"
        icon="history"
        subtitle={backupFailure ? "The last backup couldn’t be written" : null}
        title="Daily backups"
      />
      <LinkRow href="/summary" icon="file" title="Summary to share" />
      <LinkRow href="/delete-data" icon="trash" isDestructive title="Delete all data" />
    </ListGroup>
  );
}
