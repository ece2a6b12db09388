import { useLocalSearchParams } from "expo-router";
import {
  Button,
  ErrorMessage,
  IconNote,
  ModalScreen,
  TextField,
  ThemedText,
  usePopRoute,
} from "../../components/ui";
import { MAX_TAG_NAME_LENGTH } from "../../constants/limits";
import { useTagForm } from "../../hooks/tags/useTagForm";

export default function TagFormRoute() {
  const { date, tagId } = useLocalSearchParams();
  const popRoute = usePopRoute();
  const { errorMessage, isHidden, isNew, save, setText, text, toggleHidden } = useTagForm({
    date,
    onDone: popRoute,
    tagId,
  });

  return (
    <ModalScreen onClose={popRoute} title={isNew ? "New tag" : "Edit tag"}>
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
