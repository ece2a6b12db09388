import { View } from "react-native";
import { useDateFormatter } from "../../context/locale";
import { formatRate } from "../../utils/textFormats";
import {
  Button,
  Card,
  CardHeader,
  Icon,
  LabeledProgress,
  layoutStyles,
  MetricGroup,
  Screen,
  TitleBar,
  useAnnouncement,
} from "../ui";
import ConversionReport from "./ConversionReport";
import ImportChanges from "./ImportChanges";

const SAVING_LABEL = "Saving your history";

/** The preview of a backup or, with a report, of a spreadsheet. preview is from useImportPreview. */
export default function RestoreSummary({ fileName, onBack, preview, report }) {
  const { formatDateRange } = useDateFormatter();
  const { checkInCount, noteCount, range, weightCount } = preview.contents;
  const actionName = report ? "Import" : "Restore";

  return (
    <Screen
      footer={<ImportFooter actionName={actionName} onBack={onBack} preview={preview} />}
      footnote={
        preview.canConfirm
          ? "Nothing changes until you confirm, and you can undo it."
          : "There is nothing to change on this phone."
      }
    >
      <TitleBar onBack={onBack} title={actionName} />
      <Card>
        <View style={layoutStyles.row}>
          <Icon color="secondaryText" name="file" />
          <View style={layoutStyles.fill}>
            <CardHeader description={range && formatDateRange(range, "date")} title={fileName} />
          </View>
        </View>
        <MetricGroup
          metrics={[
            { label: "Check-ins", value: checkInCount },
            { label: "Notes", value: noteCount },
            { label: "Weights", value: weightCount },
          ]}
        />
      </Card>
      <ImportChanges preview={preview} />
      {report ? <ConversionReport report={report} /> : null}
    </Screen>
  );
}

function ImportFooter({ actionName, onBack, preview: { canConfirm, confirm, progress } }) {
  useAnnouncement(progress === null ? null : SAVING_LABEL);

  if (progress !== null) {
    return (
      <Card>
        <LabeledProgress fraction={progress} label={SAVING_LABEL} value={formatRate(progress)} />
      </Card>
    );
  }

  return canConfirm ? (
    <Button label={actionName} onPress={confirm} />
  ) : (
    <Button label="Go back" onPress={onBack} variant="secondary" />
  );
}
