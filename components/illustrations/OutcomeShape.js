import { Circle, G, Path } from "react-native-svg";
import { CHALLENGING, GOOD } from "../../constants/outcomes";
import { useColors } from "../../context/theme";

export const LEAF_PATH = "M0 0C1-10 9-16 20-15C20-5 12 2 0 0Z";

const SEED_PATH = "M0-3C-8-6-7-15 0-21C7-15 8-6 0-3Z";
const MAX_SPROUT_LEVEL = 5;
const LEAF_SPACING = 13;
const FLOWER_STEM_HEIGHT = 34;
const PETAL_CENTERS = [
  [-14, -46],
  [-8, -55],
  [0, -59],
  [8, -55],
  [14, -46],
];
const FLOWER_RAYS_PATH = PETAL_CENTERS.map(([x, y]) => `M0-${FLOWER_STEM_HEIGHT}L${x} ${y}`).join(
  ""
);

/**
 * SVG elements for an outcome, rooted at (0, 0): a sprout for a good day, whose height follows
 * streakLength, a flower for a challenging day and a seed for an unlogged one.
 */
export default function OutcomeShape({ outcome, seedColor = "outline", streakLength = 1 }) {
  const colors = useColors();

  if (outcome === GOOD) {
    return <SproutShape colors={colors} level={Math.min(streakLength, MAX_SPROUT_LEVEL)} />;
  }

  if (outcome === CHALLENGING) {
    return <FlowerShape colors={colors} />;
  }

  return (
    <Path
      d={SEED_PATH}
      fill="none"
      stroke={colors[seedColor]}
      strokeLinejoin="round"
      strokeWidth={1.6}
    />
  );
}

function SproutShape({ colors, level }) {
  const stemHeight = 8 + LEAF_SPACING * level;

  return (
    <G>
      <StemShape color={colors.good} height={stemHeight} />
      {Array.from({ length: level - 1 }, (_, index) => {
        const isLeft = index % 2 === 0;

        return (
          <LeafShape
            color={isLeft ? colors.goodAccent : colors.good}
            height={9 + LEAF_SPACING * index}
            isLeft={isLeft}
            key={index}
            rotation={10}
            scale={0.78}
          />
        );
      })}
      <LeafShape color={colors.goodAccent} height={stemHeight - 1} isLeft scale={0.7} />
      <LeafShape color={colors.good} height={stemHeight} scale={0.88} />
    </G>
  );
}

function FlowerShape({ colors }) {
  return (
    <G>
      <StemShape color={colors.good} height={FLOWER_STEM_HEIGHT} />
      <LeafShape color={colors.goodAccent} height={8} rotation={4} scale={0.66} />
      <Path d={FLOWER_RAYS_PATH} stroke={colors.good} strokeWidth={1.3} />
      {PETAL_CENTERS.map(([x, y]) => (
        <Circle cx={x} cy={y} fill={colors.challenging} key={x} r={4.7} />
      ))}
    </G>
  );
}

function StemShape({ color, height }) {
  return <Path d={`M0 0V-${height}`} stroke={color} strokeLinecap="round" strokeWidth={2.2} />;
}

function LeafShape({ color, height, isLeft = false, rotation = -8, scale }) {
  const scaleX = isLeft ? -scale : scale;

  return (
    <Path
      d={LEAF_PATH}
      fill={color}
      transform={`translate(0 -${height}) scale(${scaleX} ${scale}) rotate(${rotation})`}
    />
  );
}
