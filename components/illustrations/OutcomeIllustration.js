import Svg from "react-native-svg";
import OutcomeShape from "./OutcomeShape";

const WIDTH = 42;
export const OUTCOME_ILLUSTRATION_HEIGHT = 92;

/** One OutcomeShape, standing on the bottom edge of a column as wide as its parent. */
export default function OutcomeIllustration(shapeProps) {
  return (
    <Svg
      aria-hidden
      height={OUTCOME_ILLUSTRATION_HEIGHT}
      preserveAspectRatio="xMidYMax meet"
      viewBox={`${-WIDTH / 2} ${-OUTCOME_ILLUSTRATION_HEIGHT} ${WIDTH} ${OUTCOME_ILLUSTRATION_HEIGHT}`}
      width="100%"
    >
      <OutcomeShape {...shapeProps} />
    </Svg>
  );
}
