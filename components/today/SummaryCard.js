import { useDeferredValue } from "react";
import { useWindowDimensions, View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { LAYOUT, RADIUS, SPACING, TYPOGRAPHY } from "../../design";
import { formatCount } from "../../utils/textFormats";
import { RecentCheckInsRow } from "../checkIn";
import { Card, layoutStyles, ThemedText, useLayoutMode } from "../ui";

/** summary is the result of summarizeToday. */
export default function SummaryCard({ onOpenDay, showsStreaks, summary }) {
  const styles = useStyles();
  const { isCompact, isLargeText } = useLayoutMode();
  const { accessibleName, label, value } = getHeadline(summary, showsStreaks);
  // The plant grows a frame after the number changes, so that it does not delay the number.
  const recentDays = useDeferredValue(summary.recentDays);
  const { fontScale } = useWindowDimensions();
  // A check-in can change the variant of value, which must not move the buttons under the card.
  const minHeight = TYPOGRAPHY.display.lineHeight * fontScale;

  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stackedHeader : [layoutStyles.row, { minHeight }]}>
        <View
          accessible
          aria-label={`${accessibleName}: ${formatCount(value, "day")}`}
          role="group"
        >
          <ThemedText
            color={value === 0 ? "secondaryText" : "text"}
            maxFontSizeMultiplier={LAYOUT.maxDisplayFontScale}
            variant={value < (isCompact ? 100 : 1000) ? "display" : "title"}
          >
            {value}
          </ThemedText>
        </View>
        <View style={isLargeText ? null : layoutStyles.fill}>
          <View style={[layoutStyles.splitRow, styles.labelRow]}>
            <ThemedText aria-hidden variant="bodyStrong">
              {label}
            </ThemedText>
            {showsStreaks ? <BestStreakLabel bestStreak={summary.bestStreak} /> : null}
          </View>
          <ThemedText color="secondaryText" variant="footnote">
            {describeRecentDays(summary)}
          </ThemedText>
        </View>
      </View>
      <RecentCheckInsRow days={recentDays} onOpenDay={onOpenDay} showsStreaks={showsStreaks} />
    </Card>
  );
}

function BestStreakLabel({ bestStreak }) {
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={`Best streak: ${formatCount(bestStreak, "day")}`}
      role="group"
      style={styles.bestStreak}
    >
      <ThemedText variant="label">{`Best ${bestStreak}`}</ThemedText>
    </View>
  );
}

function getHeadline({ currentStreak, weekLoggedCount }, showsStreaks) {
  if (showsStreaks) {
    return { accessibleName: "Current streak", label: "day streak", value: currentStreak };
  }

  return {
    accessibleName: "Logged this week",
    label: `${weekLoggedCount === 1 ? "day" : "days"} logged this week`,
    value: weekLoggedCount,
  };
}

function describeRecentDays({ hasCheckIns, recentCounts: { goodCount, loggedCount } }) {
  if (goodCount > 0) {
    return `${formatCount(goodCount, "good day")} in the last 7`;
  }

  if (loggedCount > 0) {
    return `${loggedCount} logged in the last 7`;
  }

  return hasCheckIns ? "Any day is a fine start" : "Your first day starts here";
}

const useStyles = createThemedStyles((colors) => ({
  bestStreak: {
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADIUS.pill,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  card: { gap: 0, paddingTop: SPACING.xxs },
  labelRow: { alignItems: "flex-end", columnGap: SPACING.xxs },
  stackedHeader: { paddingBottom: SPACING.xs },
}));
