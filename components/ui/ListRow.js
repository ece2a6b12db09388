import { Platform, StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import Icon from "./Icon";
import { layoutStyles } from "./layoutStyles";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";
import { useLayoutMode } from "./useLayoutMode";

/**
 * A row of a ListGroup. With onPress it is a button, and accessory defaults to a chevron. Large
 * text takes the width of the icon, and value gets its own line.
 */
export default function ListRow({
  accessory,
  icon,
  isDestructive = false,
  isExpanded,
  onPress,
  subtitle,
  title,
  value,
}) {
  const { isLargeText } = useLayoutMode();
  const content = (
    <>
      {icon && !isLargeText ? (
        <Icon color={isDestructive ? "danger" : "secondaryText"} name={icon} />
      ) : null}
      <View style={[layoutStyles.fill, !isLargeText && [layoutStyles.splitRow, styles.centered]]}>
        <View style={value && !isLargeText ? styles.textBesideValue : styles.text}>
          <ThemedText color={isDestructive ? "danger" : "text"} variant="rowTitle">
            {title}
          </ThemedText>
          {subtitle ? (
            <ThemedText color="secondaryText" variant="footnote">
              {subtitle}
            </ThemedText>
          ) : null}
        </View>
        {value ? (
          <ThemedText color="secondaryText" style={styles.text}>
            {value}
          </ThemedText>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View style={[layoutStyles.row, styles.row]}>
        {content}
        {accessory}
      </View>
    );
  }

  return (
    <Touchable
      accessibilityActions={listExpansionActions(isExpanded)}
      aria-expanded={isExpanded}
      onAccessibilityAction={onPress}
      onPress={onPress}
      style={[layoutStyles.row, styles.row]}
    >
      {content}
      {accessory ?? (
        <Icon color="outline" name={isExpanded ? "chevronDown" : "chevronRight"} size={18} />
      )}
    </Touchable>
  );
}

// Android offers these actions for aria-expanded, but dispatches them only when they are declared.
function listExpansionActions(isExpanded) {
  if (Platform.OS !== "android" || isExpanded === undefined) {
    return undefined;
  }

  return [{ name: isExpanded ? "collapse" : "expand" }];
}

const styles = StyleSheet.create({
  centered: { alignItems: "center" },
  row: { minHeight: 54, paddingVertical: SPACING.sm },
  text: { flexShrink: 1 },
  textBesideValue: { maxWidth: "65%" },
});
