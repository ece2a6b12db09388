import { View } from "react-native";
import Card from "./Card";
import { layoutStyles } from "./layoutStyles";
import { useLayoutMode } from "./useLayoutMode";

/** A card with illustration beside children or, with large text, above them. */
export default function IllustratedCard({ children, illustration }) {
  const { isLargeText } = useLayoutMode();

  return (
    <Card style={isLargeText ? null : layoutStyles.row}>
      {illustration}
      <View style={isLargeText ? null : layoutStyles.fill}>{children}</View>
    </Card>
  );
}
