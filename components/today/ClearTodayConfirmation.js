import { Button, ModalHeader, ThemedText, useCloseSheet } from "../ui";

export default function ClearTodayConfirmation({ onClear }) {
  const closeSheet = useCloseSheet();

  function handleClear() {
    onClear();
    closeSheet();
  }

  return (
    <>
      <ModalHeader onClose={closeSheet} title="Start today over?" />
      <ThemedText color="secondaryText">
        This removes today’s check-in and anything you added to it.
      </ThemedText>
      <Button label="Clear today" onPress={handleClear} />
      <Button label="Keep it" onPress={closeSheet} variant="plain" />
    </>
  );
}
