import { useState } from "react";
import { View } from "react-native";
import { Button, Chip, layoutStyles } from "../ui";

const COLLAPSED_TAG_COUNT = 4;

/** tags is the result of rankTagsForCheckIn. Selected tags are visible even while collapsed. */
export default function TagPicker({ onAddTag, onToggleTag, tags }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTags = tags.filter(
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
      {visibleTags.length < tags.length ? (
        <Button isPill label="More…" onPress={() => setIsExpanded(true)} variant="plain" />
      ) : (
        <Button icon="plus" isPill label="New tag" onPress={onAddTag} variant="plain" />
      )}
    </View>
  );
}
