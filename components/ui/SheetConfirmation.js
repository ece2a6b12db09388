import Button from "./Button";
import ModalHeader from "./ModalHeader";
import ThemedText from "./ThemedText";
import { useCloseSheet } from "./useCloseSheet";

/** The content of a Sheet that asks before an action. Either answer closes the sheet. */
export default function SheetConfirmation({ confirmLabel, message, onConfirm, title }) {
  const closeSheet = useCloseSheet();

  async function handleConfirm() {
    await onConfirm();
    closeSheet();
  }

  return (
    <>
      <ModalHeader onClose={closeSheet} title={title} />
      <ThemedText color="secondaryText">{message}</ThemedText>
      <Button label={confirmLabel} onPress={handleConfirm} />
      <Button label="Keep it" onPress={closeSheet} variant="plain" />
    </>
  );
}
