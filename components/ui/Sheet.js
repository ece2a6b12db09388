import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useState } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../context/theme";
import { LAYOUT, RADIUS, SPACING } from "../../design";
import { layoutStyles } from "./layoutStyles";
import ToastHost from "./ToastHost";
import { usePopRoute } from "./usePopRoute";

/**
 * A bottom sheet that fills a transparentModal route and pops it after closing. It is as tall as
 * its content plus the keyboard. Descendants close it with useCloseSheet.
 */
export default function Sheet({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(({ height, isVisible }) => (isVisible ? height : 0));
  const popRoute = usePopRoute();
  const [hasOpened, setHasOpened] = useState(false);
  const marginHorizontal = Math.max(0, (windowWidth - LAYOUT.maxContentWidth) / 2);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + SPACING.md;

  // On Android, an input under a transparentModal route keeps its focus and the keyboard.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    // Fabric flattens a layout-only View, which would drop onAccessibilityEscape.
    <View collapsable={false} onAccessibilityEscape={popRoute} style={layoutStyles.fill}>
      <BottomSheet
        // By default the sheet is one accessible element, which hides its children from VoiceOver.
        accessibilityLabel={null}
        accessibilityRole={null}
        accessible={false}
        backdropComponent={hasOpened ? SheetBackdrop : OpeningSheetBackdrop}
        backgroundComponent={SheetBackground}
        enablePanDownToClose
        handleComponent={SheetHandle}
        onChange={() => setHasOpened(true)}
        onClose={popRoute}
        style={{ marginHorizontal }}
        topInset={insets.top + SPACING.xs}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
      <ToastHost topInset={insets.top} />
    </View>
  );
}

function SheetBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
    />
  );
}

// The second tap of a double tap lands on the backdrop, and must not close the sheet.
function OpeningSheetBackdrop(props) {
  return <SheetBackdrop {...props} pressBehavior="none" />;
}

function SheetBackground({ style }) {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: "none",
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxs },
  handle: {
    alignSelf: "center",
    backgroundColor: colors.divider,
    borderRadius: RADIUS.pill,
    height: 5,
    marginVertical: 10,
    width: 40,
  },
}));
