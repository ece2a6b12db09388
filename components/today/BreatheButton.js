import { Button, CircleButton, useLayoutMode } from "../ui";

/** Shows only its icon where its label would make the title beside it wrap. */
export default function BreatheButton({ onPress }) {
  const { isCompact, isLargeText } = useLayoutMode();
  const buttonProps = { icon: "wind", label: "Breathe", onPress, variant: "surface" };

  return isCompact && !isLargeText ? (
    <CircleButton {...buttonProps} />
  ) : (
    <Button {...buttonProps} isPill />
  );
}
