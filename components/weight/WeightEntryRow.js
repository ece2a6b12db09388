import { useState } from "react";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { createThemedStyles } from "../../context/theme";
import { RADIUS, SPACING } from "../../design";
import { formatWeight } from "../../utils/weightUnits";
import { layoutStyles, selectStyles, ThemedText, Touchable } from "../ui";
import { useEntryDateFormat } from "./useEntryDateFormat";

const ACCESSIBILITY_ACTIONS = [{ label: "Delete", name: "delete" }];

export default function WeightEntryRow({ entry, isFirst, isLast, onDelete, onEdit, today, unit }) {
  const styles = useStyles();
  const formatEntryDate = useEntryDateFormat(today);
  const [areActionsVisible, setAreActionsVisible] = useState(false);
  const dateLabel = formatEntryDate(entry.date);
  const weightLabel = formatWeight(entry.valueKg, unit);

  function renderActions(_progress, _translation, swipeable) {
    function handleEdit() {
      swipeable.close();
      onEdit(entry);
    }

    return (
      <View aria-hidden={!areActionsVisible} style={styles.actions}>
        <Touchable
          disabled={!areActionsVisible}
          onPress={handleEdit}
          style={[styles.action, styles.editAction]}
        >
          <ThemedText variant="bodyStrong">Edit</ThemedText>
        </Touchable>
        <Touchable
          disabled={!areActionsVisible}
          onPress={() => onDelete(entry)}
          style={[styles.action, styles.deleteAction]}
        >
          <ThemedText color="onPrimary" variant="bodyStrong">
            Delete
          </ThemedText>
        </Touchable>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      childrenContainerStyle={styles.foreground}
      containerStyle={selectStyles(styles, { first: isFirst, last: isLast })}
      onSwipeableClose={() => setAreActionsVisible(false)}
      onSwipeableOpenStartDrag={() => setAreActionsVisible(true)}
      overshootRight={false}
      renderRightActions={renderActions}
    >
      <Touchable
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        accessibilityHint="Edits this entry"
        aria-label={`${dateLabel}, ${weightLabel}`}
        disabled={areActionsVisible}
        onAccessibilityAction={() => onDelete(entry)}
        onPress={() => onEdit(entry)}
        style={selectStyles(styles, "row", { divided: !isFirst })}
      >
        <View style={layoutStyles.splitRow}>
          <ThemedText variant="rowTitle">{dateLabel}</ThemedText>
          <ThemedText variant="bodyStrong">{weightLabel}</ThemedText>
        </View>
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 76,
    paddingHorizontal: SPACING.md,
  },
  actions: { flexDirection: "row" },
  deleteAction: { backgroundColor: colors.danger },
  divided: { borderTopColor: colors.divider, borderTopWidth: 1 },
  editAction: { backgroundColor: colors.surfaceVariant },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  foreground: { backgroundColor: colors.surface, paddingHorizontal: SPACING.md },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: { justifyContent: "center", minHeight: 52, paddingVertical: SPACING.xs },
}));
