import { Scatter } from "victory-native";

/** A dot with a ring of ringColor, which separates it from the line under it. */
export default function HighlightedPoint({ color, point, ringColor }) {
  return (
    <>
      <Scatter color={ringColor} points={[point]} radius={7.5} />
      <Scatter color={color} points={[point]} radius={5} />
    </>
  );
}
