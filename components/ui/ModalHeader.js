import { View } from "react-native";
import CircleButton from "./CircleButton";
import { layoutStyles } from "./layoutStyles";
import ThemedText from "./ThemedText";

export default function ModalHeader({ onClose, subtitle, title }) {
  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <ThemedText role="heading" variant="sheetTitle">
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
