import { View } from "react-native";
import { useDateFormatter } from "../../context/locale";
import { createThemedStyles } from "../../context/theme";
import { RADIUS, SPACING } from "../../design";
import { Button, SpringIn, ThemedText, useCloseSheet } from "../ui";
import BadgeDescription from "./BadgeDescription";
import BadgeIcon from "./BadgeIcon";
import BadgeProgress from "./BadgeProgress";
import { describeRequirement } from "./badgeText";

export default function BadgeDetail({ badge }) {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const { formatDate } = useDateFormatter();
  const isEarned = badge.earnedOnDate !== null;
  const requirement = describeRequirement(badge);

  return (
    <>
      <View style={styles.icon}>
        <SpringIn>
          <BadgeIcon badge={badge} isEarned={isEarned} size={128} />
        </SpringIn>
      </View>
      <BadgeDescription
        badge={badge}
        status={isEarned ? `Earned ${formatDate(badge.earnedOnDate, "date")}` : "Not earned yet"}
      />
      <View style={styles.requirement}>
        {badge.kind === "comeback" ? (
          <ThemedText isCentered variant="bodyStrong">
            {requirement}
          </ThemedText>
        ) : (
          <BadgeProgress badge={badge} label={requirement} />
        )}
      </View>
      <Button label="Close" onPress={closeSheet} variant="secondary" />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  icon: { alignItems: "center", paddingVertical: SPACING.xs },
  requirement: {
    borderColor: colors.divider,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    padding: SPACING.md,
  },
}));
