import Svg, { Circle, G, Path } from "react-native-svg";
import { CHALLENGING, GOOD } from "../../constants/outcomes";
import { useColors } from "../../context/theme";
import OutcomeShape from "./OutcomeShape";

const GROUND_Y = 46;
const SHAPE_SPACING = 36;

const FLOWER = { outcome: CHALLENGING };
const SEED = { outcome: null };

const SCENES = {
  flower: { background: "challengingContainer", shapes: [FLOWER] },
  mixed: { background: "challengingContainer", shapes: [createSprout(2), FLOWER, createSprout(1)] },
  seeds: { background: "goodContainer", shapes: [createSprout(2), SEED, SEED] },
  sprout: { background: "goodContainer", shapes: [createSprout(4)] },
  streak: { background: "goodContainer", shapes: [1, 3, 5].map(createSprout) },
};

/** A round picture of plants. name is a key of SCENES. */
export default function SceneIllustration({ name, size = 160 }) {
  const colors = useColors();
  const { background, shapes } = SCENES[name];
  const centerIndex = (shapes.length - 1) / 2;

  return (
    <Svg aria-hidden height={size} viewBox="-76 -76 152 152" width={size}>
      <Circle fill={colors[background]} r={76} />
      {shapes.map((shape, index) => (
        <G
          key={index}
          transform={`translate(${(index - centerIndex) * SHAPE_SPACING} ${GROUND_Y})`}
        >
          <OutcomeShape {...shape} />
        </G>
      ))}
      <Path d={`M-48 ${GROUND_Y}H48`} stroke={colors.good} strokeLinecap="round" strokeWidth={3} />
    </Svg>
  );
}

function createSprout(streakLength) {
  return { outcome: GOOD, streakLength };
}
