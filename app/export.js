import { Icon, ListGroup, ListRow, Screen, TitleBar, usePopRoute } from "../components/ui";
import { useExportViewModel } from "../hooks/settings/useExportViewModel";

const SHARE_ICON = <Icon color="good" name="share" />;

export default function ExportRoute() {
  const { exportBackup, exportCheckIns, exportWeights, showsWeights } = useExportViewModel();
  const popRoute = usePopRoute();

  return (
    <Screen footnote="Anyone who has one of these files can read it, so keep it somewhere private.">
      <TitleBar onBack={popRoute} title="Export data" />
      <ListGroup title="To keep, or to move phones">
        <ListRow
          accessory={SHARE_ICON}
          icon="archive"
          onPress={exportBackup}
          subtitle="Everything, in one file that Lovage can restore"
          title="Backup file"
        />
      </ListGroup>
      <ListGroup title="Spreadsheets (CSV)">
        <ListRow
          accessory={SHARE_ICON}
          icon="table"
          onPress={exportCheckIns}
          subtitle="Each day, with its note and tags"
          title="Check-ins"
        />
        {showsWeights ? (
          <ListRow
            accessory={SHARE_ICON}
            icon="weight"
            onPress={exportWeights}
            subtitle="Each entry, in your unit"
            title="Weights"
          />
        ) : null}
      </ListGroup>
    </Screen>
  );
}
