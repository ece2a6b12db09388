import { StyleSheet, View } from "react-native";
import { useColors } from "../../context/theme";
import { RADIUS, SPACING } from "../../design";
import Icon from "./Icon";

/** A large icon on a disc. backgroundColor and color are palette keys. */
export default function IconDisc({ backgroundColor = "goodContainer", color = "good", name }) {
  const colors = useColors();

  return (
    <View style={[styles.disc, { backgroundColor: colors[backgroundColor] }]}>
      <Icon color={color} name={name} size={48} strokeWidth={1.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, padding: SPACING.xxl },
});
