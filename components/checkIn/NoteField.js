import { StyleSheet, View } from "react-native";
import { MAX_NOTE_LENGTH } from "../../constants/limits";
import { SPACING, TYPOGRAPHY } from "../../design";
import { layoutStyles, TextField, ThemedText } from "../ui";

/** draft is the result of useNoteDraft. */
export default function NoteField({ draft, label }) {
  return (
    <View style={styles.field}>
      <View style={layoutStyles.splitRow}>
        <ThemedText aria-hidden variant="bodyStrong">
          {label}
        </ThemedText>
        <ThemedText color="secondaryText" variant="caption">
          {`${draft.text.length}/${MAX_NOTE_LENGTH}`}
        </ThemedText>
      </View>
      <TextField
        label={label}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onBlur={draft.flush}
        onChangeText={draft.setText}
        placeholder="Optional, and just for you"
        returnKeyType="done"
        style={styles.input}
        submitBehavior="blurAndSubmit"
        value={draft.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: { lineHeight: TYPOGRAPHY.body.lineHeight, minHeight: 72, textAlignVertical: "top" },
});
