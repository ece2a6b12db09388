import { useBottomSheet } from "@gorhom/bottom-sheet";

/** Returns a function that closes the enclosing Sheet. */
export function useCloseSheet() {
  const { forceClose } = useBottomSheet();

  // Unlike close, forceClose is not interrupted by a change of the content's height.
  return () => forceClose();
}
