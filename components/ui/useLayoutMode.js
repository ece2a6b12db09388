import { useWindowDimensions } from "react-native";
import { LAYOUT } from "../../design";

/** isLargeText stacks side-by-side content, and isCompact tightens what stays on one line. */
export function useLayoutMode() {
  const { fontScale, width } = useWindowDimensions();
  // Enlarged text fits on a line as unscaled text would in a window of effectiveWidth.
  const effectiveWidth = width / Math.max(fontScale, 1);
  const isLargeText = fontScale >= LAYOUT.largeFontScale || effectiveWidth < LAYOUT.compactWidth;

  return {
    isCompact: (isLargeText ? width : effectiveWidth) < LAYOUT.regularWidth,
    isLargeText,
    // At twice the size of "title", a nine-letter word is wider than a compact window.
    titleVariant: isLargeText ? "sheetTitle" : "title",
  };
}
