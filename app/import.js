import { useNavigation } from "expo-router";
import {
  HabitChoice,
  ImportErrorScreen,
  MappingForm,
  ReadingScreen,
  RestoreSummary,
} from "../components/import";
import { useImportCompletion } from "../hooks/import/useImportCompletion";
import { useImportPreview } from "../hooks/import/useImportPreview";
import { useImportSteps } from "../hooks/import/useImportSteps";
import { useMappingForm } from "../hooks/import/useMappingForm";
import { usePickImportFile } from "../hooks/import/usePickImportFile";
import { useAppStore } from "../hooks/useAppStore";

export default function ImportRoute() {
  const file = useAppStore((state) => state.importFile);

  return file ? <ImportSteps file={file} key={file.id} /> : null;
}

function ImportSteps({ file }) {
  const { goBack } = useNavigation();
  const pickImportFile = usePickImportFile();
  const { finishImport, isFinished } = useImportCompletion();
  const { confirmMapping, selectHabit, step, table } = useImportSteps(file, isFinished);
  const screenProps = { fileName: file.name, onBack: goBack };

  if (!step) {
    return <ReadingScreen {...screenProps} />;
  }

  return (
    <>
      {step.habits ? (
        <HabitChoice {...screenProps} habits={step.habits} onSelect={selectHabit} />
      ) : null}
      {/* Stays mounted under later steps, so that Back finds the same choices. */}
      {table ? (
        <MappingStep
          {...screenProps}
          isVisible={Boolean(step.table)}
          onConfirm={confirmMapping}
          table={table}
        />
      ) : null}
      {step.importData ? (
        <PreviewStep {...screenProps} {...step} onImported={finishImport} />
      ) : null}
      {step.errorMessage ? (
        <ImportErrorScreen
          {...screenProps}
          message={step.errorMessage}
          onPickFile={pickImportFile}
        />
      ) : null}
    </>
  );
}

function MappingStep({ isVisible, onConfirm, table, ...screenProps }) {
  const form = useMappingForm(table, onConfirm);

  return isVisible ? <MappingForm {...screenProps} form={form} table={table} /> : null;
}

function PreviewStep({ fileName, importData, onBack, onImported, report }) {
  const preview = useImportPreview({ fileName, importData, onImported });

  return <RestoreSummary fileName={fileName} onBack={onBack} preview={preview} report={report} />;
}
