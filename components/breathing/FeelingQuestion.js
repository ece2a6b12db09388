import { StyleSheet, View } from "react-native";
import { FEELINGS } from "../../constants/breathing";
import { SPACING } from "../../design";
import { Card, Grid, Icon, ThemedText, Touchable, useAnnouncement, useLayoutMode } from "../ui";

const QUESTION = "What do you notice?";

export default function FeelingQuestion({ onSelect }) {
  const { isLargeText, titleVariant } = useLayoutMode();
  useAnnouncement(QUESTION);

  return (
    <>
      <View style={styles.heading}>
        <ThemedText isCentered role="heading" variant={titleVariant}>
          {QUESTION}
        </ThemedText>
        <ThemedText color="secondaryText" isCentered>
          Any answer is fine, and it isn’t recorded.
        </ThemedText>
      </View>
      <Grid columnCount={isLargeText ? 1 : 2}>
        {FEELINGS.map((feeling) => (
          <Touchable key={feeling.label} onPress={() => onSelect(feeling)}>
            <Card style={styles.option}>
              <Icon color="good" name={feeling.icon} size={26} />
              <ThemedText isCentered variant="bodyStrong">
                {feeling.label}
              </ThemedText>
            </Card>
          </Touchable>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xxs, paddingBottom: SPACING.xs },
  option: { alignItems: "center", gap: SPACING.xs },
});
