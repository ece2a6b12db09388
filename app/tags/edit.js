import { useLocalSearchParams } from "expo-router";
import {
  Button,
  DiscardQuestion,
  ErrorMessage,
  IconNote,
  ModalScreen,
  TextField,
  ThemedText,
} from "../../components/ui";
import { MAX_TAG_NAME_LENGTH } from "../../constants/limits";
import { useTagForm } from "../../hooks/tags/useTagForm";

export default function TagFormRoute() {
  const { date, tagId } = useLocalSearchParams();
  const { errorMessage, formExit, isHidden, isNew, save, setText, text, toggleHidden } = useTagForm(
    {
      date,
      tagId,
    }
  );

  return (
    <ModalScreen onClose={formExit.requestExit} title={isNew ? "New tag" : "Edit tag"}>
      <DiscardQuestion formExit={formExit} />
      <ThemedText aria-hidden variant="bodyStrong">
        Tag name
      </ThemedText>
      <TextField
        autoFocus={isNew}
        hasError={Boolean(errorMessage)}
        label="Tag name"
        maxLength={MAX_TAG_NAME_LENGTH}
        onChangeText={setText}
        onSubmitEditing={save}
        returnKeyType="done"
        value={text}
      />
      <ErrorMessage message={errorMessage} />
      <Button label="Save" onPress={save} />
      {isNew ? null : (
        <>
          <Button
            label={isHidden ? "Show tag" : "Hide tag"}
            onPress={toggleHidden}
            variant="secondary"
          />
          <IconNote icon="info">
            A hidden tag stays on the days that have it, and isn’t offered for new ones.
          </IconNote>
        </>
      )}
    </ModalScreen>
  );
}
