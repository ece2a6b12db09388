import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../context/theme";
import { SPACING } from "../../design";
import { layoutStyles } from "./layoutStyles";
import ToastHost from "./ToastHost";

/**
 * The background, safe area, toast and fixed footer of a screen. It is the base of Screen and
 * ListScreen. In a tab, the tab bar takes the bottom inset.
 */
export default function ScreenFrame({ children, footer, isTab = false }) {
  const styles = useStyles();
  const { bottom, left, right, top } = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
    paddingTop: top,
  };

  return (
    <View style={[styles.frame, safeAreaStyle]}>
      <View style={layoutStyles.fill}>
        {children}
        <ToastHost />
      </View>
      {footer ? <View style={[layoutStyles.column, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  frame: { backgroundColor: colors.background, flex: 1 },
}));
