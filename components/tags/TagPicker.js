import { useState } from "react";
import { View } from "react-native";
import { rankTagsForCheckIn } from "../../utils/tags";
import { Button, Chip, layoutStyles } from "../ui";

const COLLAPSED_TAG_COUNT = 4;

/** Offers the tags for checkIn, ranked by their use in checkIns. Selected ones always show. */
export default function TagPicker({ checkIn, checkIns, onAddTag, onToggleTag, tags }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rankedTags = rankTagsForCheckIn(checkIn, checkIns, tags);
  const visibleTags = rankedTags.filter(
    (tag, index) => isExpanded || tag.isSelected || index < COLLAPSED_TAG_COUNT
  );

  return (
    <View aria-label="Tags" role="group" style={layoutStyles.wrappingRow}>
      {visibleTags.map((tag) => (
        <Chip
          isSelected={tag.isSelected}
          key={tag.id}
          label={tag.name}
          onPress={() => onToggleTag(tag)}
        />
      ))}
      {visibleTags.length < rankedTags.length ? (
        <Button isPill label="More…" onPress={() => setIsExpanded(true)} variant="plain" />
      ) : (
        <Button icon="plus" isPill label="New tag" onPress={onAddTag} variant="plain" />
      )}
    </View>
  );
}
