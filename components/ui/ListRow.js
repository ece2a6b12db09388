import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import Icon from "./Icon";
import { layoutStyles } from "./layoutStyles";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/** A row of a ListGroup. With onPress it is a button, and accessory defaults to a chevron. */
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
  const content = (
    <>
      {icon ? <Icon color={isDestructive ? "danger" : "secondaryText"} name={icon} /> : null}
      <View style={layoutStyles.fill}>
        <View style={layoutStyles.splitRow}>
          <ThemedText
            color={isDestructive ? "danger" : "text"}
            style={styles.text}
            variant="rowTitle"
          >
            {title}
          </ThemedText>
          {value ? (
            <ThemedText color="secondaryText" style={styles.text}>
              {value}
            </ThemedText>
          ) : null}
        </View>
        {subtitle ? (
          <ThemedText color="secondaryText" variant="footnote">
            {subtitle}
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
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={[layoutStyles.row, styles.row]}>
      {content}
      {accessory ?? (
        <Icon color="outline" name={isExpanded ? "chevronDown" : "chevronRight"} size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: SPACING.sm },
  text: { flexShrink: 1 },
});
