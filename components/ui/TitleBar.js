import { StyleSheet, View } from "react-native";
import { SPACING } from "../../design";
import CircleButton from "./CircleButton";
import { layoutStyles } from "./layoutStyles";
import StableHeightText from "./StableHeightText";
import ThemedText from "./ThemedText";
import { useLayoutMode } from "./useLayoutMode";

/**
 * The heading of a screen. With large text, the title gets its own line under the buttons, and the
 * height of the tallest of alternativeTitles.
 */
export default function TitleBar({ action, alternativeTitles, onBack, subtitle, title }) {
  const { isLargeText, titleVariant } = useLayoutMode();
  const backButton = onBack ? (
    <CircleButton icon="chevronLeft" label="Back" onPress={onBack} variant="surface" />
  ) : null;
  const heading = (
    <View>
      <StableHeightText
        alternatives={isLargeText ? alternativeTitles : []}
        role="heading"
        variant={titleVariant}
      >
        {title}
      </StableHeightText>
      {subtitle ? (
        <ThemedText color="secondaryText" variant={isLargeText ? "footnote" : "body"}>
          {subtitle}
        </ThemedText>
      ) : null}
    </View>
  );

  return (
    <View style={styles.bar}>
      <View style={layoutStyles.row}>
        {backButton}
        <View style={layoutStyles.fill}>{isLargeText ? null : heading}</View>
        {action}
      </View>
      {isLargeText ? heading : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xxs, paddingBottom: SPACING.xxs, paddingTop: SPACING.md },
});
