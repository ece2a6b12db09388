import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createThemedStyles } from "../../context/theme";
import { MOTION, RADIUS } from "../../design";
import { layoutStyles } from "./layoutStyles";
import ThemedText from "./ThemedText";

/** A bar filled to fraction, 0 to 1, under a label and the value that it stands for. */
export default function LabeledProgress({ fraction, label, labelVariant = "bodyStrong", value }) {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, { duration: MOTION.duration.standard }),
  }));

  return (
    <View style={styles.container}>
      <View style={layoutStyles.splitRow}>
        <ThemedText variant={labelVariant}>{label}</ThemedText>
        <ThemedText color="secondaryText" variant="footnote">
          {value}
        </ThemedText>
      </View>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, widthStyle]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  fill: { backgroundColor: colors.good, borderRadius: RADIUS.pill, height: "100%" },
  track: { backgroundColor: colors.surfaceVariant, borderRadius: RADIUS.pill, height: 6 },
}));
