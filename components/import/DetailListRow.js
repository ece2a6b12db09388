import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import { Button, ListRow, ThemedText, useLayoutMode } from "../ui";

const PAGE_SIZE = 25;

/** A row that expands to list items, a page at a time. describeItem returns { heading, lines }. */
export default function DetailListRow({ describeItem, icon, items, title }) {
  const [visibleCount, setVisibleCount] = useState(0);
  const isExpanded = visibleCount > 0;
  const { isLargeText } = useLayoutMode();

  return (
    <>
      <ListRow
        icon={icon}
        isExpanded={isExpanded}
        onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
        title={title}
      />
      {items
        .slice(0, visibleCount)
        .map(describeItem)
        .map(({ heading, lines }, index) => (
          <View key={index} style={[styles.item, !isLargeText && styles.indented]}>
            <ThemedText variant="label">{heading}</ThemedText>
            {lines.map((line) => (
              <ThemedText color="secondaryText" key={line} variant="footnote">
                {line}
              </ThemedText>
            ))}
          </View>
        ))}
      {isExpanded && visibleCount < items.length ? (
        <Button
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          variant="plain"
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  indented: { paddingLeft: SPACING.xxl },
  item: { paddingBottom: SPACING.sm },
});
