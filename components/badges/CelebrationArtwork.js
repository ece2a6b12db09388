import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../context/theme";
import { LEAF_PATH } from "../illustrations";
import { SpringIn } from "../ui";
import BadgeIcon from "./BadgeIcon";

const LEAF_COLORS = ["goodAccent", "challenging", "good"];
const LEAVES = Array.from({ length: 12 }, (_, index) => ({
  angle: index * 30 + 12,
  color: LEAF_COLORS[index % LEAF_COLORS.length],
  distance: index % 2 === 0 ? 86 : 98,
  scale: index % 2 === 0 ? 0.5 : 0.76,
}));
const BADGE_SIZE_RATIO = 0.62;

/** An earned badge inside a ring of leaves. */
export default function CelebrationArtwork({ badge, size }) {
  const colors = useColors();

  return (
    <SpringIn>
      <View style={styles.container}>
        <Svg aria-hidden height={size} viewBox="-120 -120 240 240" width={size}>
          {LEAVES.map(({ angle, color, distance, scale }) => (
            <Path
              d={LEAF_PATH}
              fill={colors[color]}
              key={angle}
              transform={`rotate(${angle}) translate(${distance} 0) rotate(20) scale(${scale})`}
            />
          ))}
        </Svg>
        <View style={styles.badge}>
          <BadgeIcon badge={badge} isEarned size={size * BADGE_SIZE_RATIO} />
        </View>
      </View>
    </SpringIn>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute" },
  container: { alignItems: "center", justifyContent: "center" },
});
