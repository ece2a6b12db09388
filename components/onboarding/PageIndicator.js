import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { RADIUS, SPACING } from "../../design";
import { selectStyles } from "../ui";

export default function PageIndicator({ pageCount, pageIndex }) {
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      role="group"
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={selectStyles(styles, "dot", { current: index === pageIndex })} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  current: { backgroundColor: colors.primary, width: 24 },
  dot: { backgroundColor: colors.outline, borderRadius: RADIUS.pill, height: 7, width: 7 },
  row: { flexDirection: "row", gap: 6, justifyContent: "center", paddingBottom: SPACING.md },
}));
