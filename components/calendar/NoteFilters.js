import { useState } from "react";
import { View } from "react-native";
import { OUTCOME_LABELS, OUTCOMES } from "../../constants/outcomes";
import { createThemedStyles } from "../../context/theme";
import { SPACING } from "../../design";
import { Card, Chip, CircleButton, Icon, layoutStyles, TextField } from "../ui";

/** notes is the result of useNotesViewModel. Active filters stay visible while collapsed. */
export default function NoteFilters({ notes: { filter, updateFilter, usedTags } }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const chips = [
    ...OUTCOMES.map((outcome) => createOutcomeChip(outcome, filter)),
    ...usedTags.map((tag) => createTagChip(tag, filter)),
  ].filter(({ isSelected }) => isExpanded || isSelected);

  return (
    <>
      <View style={layoutStyles.row}>
        <View style={styles.searchField}>
          <TextField
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            label="Search your notes"
            onChangeText={(query) => updateFilter({ query })}
            placeholder="Search your notes"
            returnKeyType="search"
            style={styles.searchInput}
            value={filter.query}
          />
          <View style={styles.searchIcon}>
            <Icon color="secondaryText" name="search" size={18} />
          </View>
        </View>
        <CircleButton
          icon="filter"
          label={isExpanded ? "Hide filters" : "Show filters"}
          onPress={() => setIsExpanded(!isExpanded)}
          variant={isExpanded ? "primary" : "surface"}
        />
      </View>
      {chips.length > 0 ? (
        <Card style={layoutStyles.wrappingRow}>
          {chips.map(({ changes, id, isSelected, label }) => (
            <Chip
              isSelected={isSelected}
              key={id}
              label={label}
              onPress={() => updateFilter(changes)}
            />
          ))}
        </Card>
      ) : null}
    </>
  );
}

function createOutcomeChip(outcome, filter) {
  const isSelected = filter.outcome === outcome;

  return {
    changes: { outcome: isSelected ? null : outcome },
    id: outcome,
    isSelected,
    label: `${OUTCOME_LABELS[outcome]}s`,
  };
}

function createTagChip({ id, name }, filter) {
  const isSelected = filter.tagIds.includes(id);
  const tagIds = isSelected
    ? filter.tagIds.filter((tagId) => tagId !== id)
    : [...filter.tagIds, id];

  return { changes: { tagIds }, id, isSelected, label: name };
}

const useStyles = createThemedStyles((colors) => ({
  searchField: { flex: 1, justifyContent: "center" },
  searchIcon: { left: SPACING.md, pointerEvents: "none", position: "absolute" },
  searchInput: { borderColor: colors.divider, paddingLeft: 44 },
}));
