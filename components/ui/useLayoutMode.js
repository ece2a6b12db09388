import { useWindowDimensions } from "react-native";
import { LAYOUT } from "../../design";

export function useLayoutMode() {
  const { fontScale, width } = useWindowDimensions();

  return {
    isCompact: width < LAYOUT.regularWidth,
    isLargeText: fontScale >= LAYOUT.largeFontScale,
  };
}
