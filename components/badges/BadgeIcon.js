import { StyleSheet, View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { useColors } from "../../context/theme";
import { BADGE_COLORS, TYPOGRAPHY } from "../../design";
import { Icon } from "../ui";

const OUTER_HEXAGON_PATH = "M50 6L88 28V72L50 94L12 72V28Z";
const INNER_HEXAGON_PATH = "M50 13L82 31.5V68.5L50 87L18 68.5V31.5Z";
const HIGHLIGHT_PATH = "M50 13L82 31.5L18 68.5V31.5Z";

const ICONS_BY_KIND = {
  comeback: "sunrise",
  streak: "sprout",
  totalGood: "good",
  totalLogged: "calendarCheck",
};

export default function BadgeIcon({ badge, isEarned, size }) {
  const colors = useColors();
  const { kind, threshold } = badge;
  const { fill, label, ring } = isEarned
    ? BADGE_COLORS[kind]
    : { fill: colors.surfaceVariant, label: colors.secondaryText, ring: colors.outline };
  const hasNumber = kind !== "comeback";

  return (
    <View aria-hidden>
      <Svg height={size} viewBox="0 0 100 100" width={size}>
        <Path
          d={OUTER_HEXAGON_PATH}
          fill={fill}
          stroke={fill}
          strokeLinejoin="round"
          strokeWidth={9}
        />
        {isEarned ? <Path d={HIGHLIGHT_PATH} fill={label} opacity={0.09} /> : null}
        <Path
          d={INNER_HEXAGON_PATH}
          fill="none"
          opacity={isEarned ? 1 : 0.4}
          stroke={ring}
          strokeLinejoin="round"
          strokeWidth={1.5}
        />
        {hasNumber ? (
          <SvgText
            fill={label}
            fontFamily={TYPOGRAPHY.metric.fontFamily}
            fontSize={threshold < 100 ? 26 : 22}
            textAnchor="middle"
            x={50}
            y={69}
          >
            {threshold}
          </SvgText>
        ) : null}
      </Svg>
      <View style={[styles.icon, hasNumber && styles.iconAboveNumber]}>
        <Icon
          color={hasNumber ? ring : label}
          name={ICONS_BY_KIND[kind]}
          size={size * (hasNumber ? 0.2 : 0.4)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: "center", inset: 0, justifyContent: "center", position: "absolute" },
  iconAboveNumber: { bottom: "32%" },
});
