import { View } from "react-native";
import CircleButton from "./CircleButton";
import { layoutStyles } from "./layoutStyles";
import ThemedText from "./ThemedText";
import { useLayoutMode } from "./useLayoutMode";

export default function ModalHeader({ onClose, subtitle, title }) {
  const { isCompact, isLargeText } = useLayoutMode();

  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <ThemedText role="heading" variant={isCompact || isLargeText ? "heading" : "sheetTitle"}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText color="secondaryText" variant="footnote">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      <CircleButton icon="close" label="Close" onPress={onClose} variant="secondary" />
    </View>
  );
}
