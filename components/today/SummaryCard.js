import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { RADIUS, SPACING, TYPOGRAPHY } from "../../design";
import { formatCount } from "../../utils/textFormats";
import { RecentCheckInsRow } from "../checkIn";
import { Card, layoutStyles, ThemedText, useLayoutMode } from "../ui";

const MAX_DISPLAY_FONT_SCALE = 1.3;

/** summary is the result of summarizeToday. */
export default function SummaryCard({ onOpenDay, summary }) {
  const styles = useStyles();
  const { isCompact, isLargeText } = useLayoutMode();
  const { bestStreak, currentStreak, recentDays } = summary;

  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stackedHeader : [layoutStyles.row, styles.header]}>
        <View
          accessible
          aria-label={`Current streak: ${formatCount(currentStreak, "day")}`}
          role="group"
        >
          <ThemedText
            color={currentStreak === 0 ? "secondaryText" : "text"}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            variant={currentStreak < (isCompact ? 100 : 1000) ? "display" : "title"}
          >
            {currentStreak}
          </ThemedText>
        </View>
        <View style={isLargeText ? null : layoutStyles.fill}>
          <View style={[layoutStyles.splitRow, styles.labelRow]}>
            <ThemedText aria-hidden variant="bodyStrong">
              day streak
            </ThemedText>
            <View
              accessible
              aria-label={`Best streak: ${formatCount(bestStreak, "day")}`}
              role="group"
              style={styles.bestStreak}
            >
              <ThemedText variant="label">{`Best ${bestStreak}`}</ThemedText>
            </View>
          </View>
          <ThemedText color="secondaryText" variant="footnote">
            {describeRecentDays(summary)}
          </ThemedText>
        </View>
      </View>
      <RecentCheckInsRow days={recentDays} onOpenDay={onOpenDay} />
    </Card>
  );
}

function describeRecentDays({ hasCheckIns, recentCounts: { goodCount, loggedCount } }) {
  if (goodCount > 0) {
    return `${formatCount(goodCount, "good day")} in the last 7`;
  }

  if (loggedCount > 0) {
    return `${formatCount(loggedCount, "day")} noted in the last 7`;
  }

  return hasCheckIns ? "Any day is a fine start" : "Your first day starts here";
}

const useStyles = createThemedStyles((colors) => ({
  bestStreak: {
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
  },
  card: { gap: 0, paddingTop: SPACING.sm },
  header: { minHeight: TYPOGRAPHY.display.lineHeight },
  labelRow: { alignItems: "flex-end" },
  stackedHeader: { paddingBottom: SPACING.xs },
}));
