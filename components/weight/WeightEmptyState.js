import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { RADIUS, SPACING } from "../../design";
import { Button, Card, Icon, IllustratedMessage } from "../ui";

/** dayCount is the selected range when older entries exist, and null when there are none at all. */
export default function WeightEmptyState({ dayCount, onAdd, onShowAll }) {
  const styles = useStyles();
  const illustration = (
    <View style={styles.illustration}>
      <Icon color="secondaryText" name="trend" size={48} strokeWidth={1.5} />
    </View>
  );

  if (dayCount === null) {
    return (
      <Card>
        <IllustratedMessage
          illustration={illustration}
          message="There is no goal here. Add one as often, or as rarely, as helps you."
          title="Log your first weight to see a trend."
        />
        <Button label="Add weight" onPress={onAdd} />
      </Card>
    );
  }

  return (
    <Card>
      <IllustratedMessage
        illustration={illustration}
        message="Your earlier entries are still here."
        title={`No entries in the last ${dayCount} days.`}
      />
      <Button label="Show all time" onPress={onShowAll} variant="secondary" />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: {
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADIUS.pill,
    padding: SPACING.xxl,
  },
}));
