import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { RADIUS } from "../../design";
import { layoutStyles } from "./layoutStyles";
import ThemedText from "./ThemedText";

/** A bar filled to fraction, 0 to 1, under a label and the value that it stands for. */
export default function LabeledProgress({ fraction, label, labelVariant = "bodyStrong", value }) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={layoutStyles.splitRow}>
        <ThemedText variant={labelVariant}>{label}</ThemedText>
        <ThemedText color="secondaryText" variant="footnote">
          {value}
        </ThemedText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  fill: { backgroundColor: colors.good, borderRadius: RADIUS.pill, height: "100%" },
  track: { backgroundColor: colors.surfaceVariant, borderRadius: RADIUS.pill, height: 6 },
}));
