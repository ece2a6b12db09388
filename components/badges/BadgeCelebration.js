import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { SPACING } from "../../design";
import { Button, layoutStyles, ThemedText, useCloseSheet, useLayoutMode } from "../ui";
import BadgeDescription from "./BadgeDescription";
import BadgeIcon from "./BadgeIcon";
import CelebrationArtwork from "./CelebrationArtwork";

/** Presents the first of badges in full, and lists the others under it. */
export default function BadgeCelebration({ badges }) {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const { isCompact } = useLayoutMode();
  const [firstBadge, ...otherBadges] = badges;

  return (
    <>
      <CelebrationArtwork badge={firstBadge} size={isCompact ? 176 : 232} />
      <BadgeDescription
        badge={firstBadge}
        status={badges.length === 1 ? "New badge" : `${badges.length} new badges`}
      />
      {otherBadges.map((badge) => (
        <View key={badge.id} style={[layoutStyles.row, styles.otherBadge]}>
          <BadgeIcon badge={badge} isEarned size={52} />
          <View style={layoutStyles.fill}>
            <ThemedText role="heading" variant="bodyStrong">
              {badge.title}
            </ThemedText>
            <ThemedText color="secondaryText" variant="footnote">
              {badge.description}
            </ThemedText>
          </View>
        </View>
      ))}
      <Button label="Continue" onPress={closeSheet} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  otherBadge: { borderTopColor: colors.divider, borderTopWidth: 1, paddingTop: SPACING.sm },
}));
