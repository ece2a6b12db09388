import { FlatList, StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import { layoutStyles } from "./layoutStyles";
import ScreenFrame from "./ScreenFrame";

/** A screen that scrolls as one virtualized list, with children above its rows. */
export default function ListScreen({ children, isTab, ...listProps }) {
  return (
    <ScreenFrame isTab={isTab}>
      <FlatList
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        contentContainerStyle={[layoutStyles.column, styles.content]}
        initialNumToRender={6}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // On Android, clipping detaches a focused text input in the header.
        removeClippedSubviews={false}
        windowSize={5}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
