import { RedirectToToday } from "../components/navigation";
import { Sheet, SheetConfirmation } from "../components/ui";
import { useDateFormatter } from "../context/locale";
import { useUndoImport } from "../hooks/import/useUndoImport";

export default function UndoImportRoute() {
  const { lastImport, undoImport } = useUndoImport();
  const { formatDate } = useDateFormatter();

  if (!lastImport) {
    return <RedirectToToday />;
  }

  return (
    <Sheet>
      <SheetConfirmation
        confirmLabel="Undo import"
        message={`This takes back what ${lastImport.fileName} added or changed on ${formatDate(lastImport.importedOn, "date")}. Anything you have logged or edited since stays.`}
        onConfirm={undoImport}
        title="Undo the last import?"
      />
    </Sheet>
  );
}
