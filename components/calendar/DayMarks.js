import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../context/theme";
import { buildDayMarkPaths, MARK_CELL_SIZE } from "../../utils/dayMarkPaths";

/** Draws weeks on a grid as four paths, instead of one element per day. */
export default function DayMarks({ columnCount, rowCount, weeks, width }) {
  const colors = useColors();
  const paths = buildDayMarkPaths(weeks);

  return (
    <View aria-hidden style={{ aspectRatio: columnCount / rowCount, width }}>
      <Svg
        height="100%"
        viewBox={`0 0 ${columnCount * MARK_CELL_SIZE} ${rowCount * MARK_CELL_SIZE}`}
        width="100%"
      >
        <Path d={paths.good} fill={colors.good} />
        <Path d={paths.challenging} fill={colors.challenging} />
        <Path d={paths.future} fill={colors.outline} />
        <Path d={paths.unlogged} fill="none" stroke={colors.outline} strokeWidth={0.8} />
      </Svg>
    </View>
  );
}
