import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { RADIUS, SPACING } from "../../design";

export default function Card({ style, ...viewProps }) {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    gap: SPACING.sm,
    padding: SPACING.md,
  },
}));
