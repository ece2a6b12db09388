import {
  Button,
  ErrorMessage,
  ModalScreen,
  TextField,
  ThemedText,
  usePopRoute,
} from "../components/ui";
import { useDeleteDataViewModel } from "../hooks/settings/useDeleteDataViewModel";
import { formatCount } from "../utils/textFormats";

const CONFIRMATION_LABEL = "Type DELETE to confirm";

export default function DeleteDataRoute() {
  const {
    checkInCount,
    confirmationText,
    deleteData,
    exportBackup,
    isConfirmed,
    needsCapitals,
    setConfirmationText,
    weightEntryCount,
  } = useDeleteDataViewModel();
  const popRoute = usePopRoute();
  const weightsText = weightEntryCount > 0 ? `, ${formatCount(weightEntryCount, "weight")}` : "";

  return (
    <ModalScreen onClose={popRoute} title="Delete all data?">
      <ThemedText color="secondaryText">
        {`This removes ${formatCount(checkInCount, "check-in")}${weightsText}, your tags, badges, settings and daily backups from this phone. It can’t be undone. Files you saved elsewhere remain.`}
      </ThemedText>
      <Button icon="share" label="Export a copy first" onPress={exportBackup} variant="secondary" />
      <ThemedText aria-hidden variant="bodyStrong">
        {CONFIRMATION_LABEL}
      </ThemedText>
      <TextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        label={CONFIRMATION_LABEL}
        onChangeText={setConfirmationText}
        returnKeyType="done"
        value={confirmationText}
      />
      <ErrorMessage
        color="secondaryText"
        message={needsCapitals ? "Use capital letters: DELETE" : null}
      />
      <Button
        isDisabled={!isConfirmed}
        label="Delete everything"
        onPress={deleteData}
        variant="danger"
      />
      <Button label="Cancel" onPress={popRoute} variant="plain" />
    </ModalScreen>
  );
}
