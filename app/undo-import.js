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
        message={`This removes every day and weight that ${lastImport.fileName} added on ${formatDate(lastImport.importedOn, "date")}, and puts back what it replaced. What you have logged or edited since stays. To get the rest back, you would need that file again.`}
        onConfirm={undoImport}
        title="Undo the last import?"
      />
    </Sheet>
  );
}
