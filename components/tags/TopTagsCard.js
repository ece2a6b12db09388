import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { RADIUS, SPACING } from "../../design";
import { formatCount } from "../../utils/textFormats";
import { Card, CardHeader, layoutStyles, ThemedText } from "../ui";

/** groups is a list of { label?, tags }, with tags from listTopTags. Empty groups are omitted. */
export default function TopTagsCard({ groups }) {
  const styles = useStyles();
  const visibleGroups = groups.filter(({ tags }) => tags.length > 0);

  return (
    <Card>
      <CardHeader
        description={
          visibleGroups.length === 0
            ? "Add a tag to a check-in, and the ones you use most will show here."
            : null
        }
        title="Noted most"
      />
      {visibleGroups.map(({ label = "", tags }) => (
        <View key={label} style={styles.group}>
          {label ? (
            <ThemedText color="secondaryText" variant="footnote">
              {label}
            </ThemedText>
          ) : null}
          <View style={layoutStyles.wrappingRow}>
            {tags.map(({ dayCount, id, name }) => (
              <View
                accessible
                aria-label={`${name}: ${formatCount(dayCount, "day")}`}
                key={id}
                role="group"
                style={styles.tag}
              >
                <ThemedText style={styles.name} variant="label">
                  {name}
                </ThemedText>
                <ThemedText color="secondaryText" variant="footnote">
                  {dayCount}
                </ThemedText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.xs },
  name: { flexShrink: 1 },
  tag: {
    alignItems: "center",
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: "row",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
}));
