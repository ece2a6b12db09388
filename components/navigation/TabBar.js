import { Platform, View } from "react-native";
import { createThemedStyles } from "../../context/theme";
import { LAYOUT, SPACING } from "../../design";
import { Icon, selectStyles, ThemedText, Touchable } from "../ui";

export const TABS = {
  index: { icon: "sprout", label: "Today" },
  calendar: { icon: "calendar", label: "Calendar" },
  stats: { icon: "chart", label: "Stats" },
  badges: { icon: "award", label: "Badges" },
  settings: { icon: "settings", label: "Settings" },
};

const MAX_LABEL_FONT_SCALE = 1.15;

/** Takes the props that the Tabs navigator passes to its tabBar. */
export default function TabBar({ insets, navigation, state }) {
  const styles = useStyles();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            isSelected={index === state.index}
            key={key}
            onSelect={navigation.navigate}
            positionLabel={`tab, ${index + 1} of ${state.routes.length}`}
            routeName={name}
          />
        ))}
      </View>
    </View>
  );
}

function TabButton({ isSelected, onSelect, positionLabel, routeName }) {
  const styles = useStyles();
  const { icon, label } = TABS[routeName];
  const color = isSelected ? "text" : "secondaryText";

  return (
    <Touchable
      aria-selected={isSelected}
      // iOS has no trait for the "tab" role.
      aria-valuetext={Platform.OS === "ios" ? positionLabel : undefined}
      onPress={() => onSelect(routeName)}
      role="tab"
      style={styles.tab}
    >
      <View style={selectStyles(styles, "indicator", { selectedIndicator: isSelected })} />
      <Icon color={color} name={icon} size={22} />
      <ThemedText
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        numberOfLines={1}
        variant="caption"
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.background, borderTopColor: colors.divider, borderTopWidth: 1 },
  indicator: {
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    height: 3,
    marginBottom: SPACING.xxs,
    width: 24,
  },
  selectedIndicator: { backgroundColor: colors.good },
  tab: { alignItems: "center", flex: 1, gap: 2, paddingBottom: SPACING.xs },
  tabs: {
    alignSelf: "center",
    flexDirection: "row",
    maxWidth: LAYOUT.maxContentWidth,
    width: "100%",
  },
}));
