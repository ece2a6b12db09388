import { View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { OUTCOME_COLORS, RADIUS } from "../../design";
import { Icon, selectStyles } from "../ui";

const ICON_SIZE_RATIO = 0.56;

/** A dot with the icon of outcome, or a hollow dot when outcome is null. */
export default function OutcomeMarker({ outcome, size = 26 }) {
  const styles = useStyles();

  return (
    <View
      style={[selectStyles(styles, "marker", outcome ?? "unlogged"), { height: size, width: size }]}
    >
      {outcome ? (
        <Icon
          color={OUTCOME_COLORS[outcome].onFill}
          name={outcome}
          size={Math.round(size * ICON_SIZE_RATIO)}
          strokeWidth={2.4}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  challenging: { backgroundColor: colors.challenging },
  good: { backgroundColor: colors.good },
  marker: { alignItems: "center", borderRadius: RADIUS.pill, justifyContent: "center" },
  unlogged: { borderColor: colors.outline, borderWidth: 1.25 },
}));
