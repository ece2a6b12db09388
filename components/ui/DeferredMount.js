import { useDeferredValue } from "react";

/** Mounts children in a background render, so that they do not delay the frame that adds it. */
export default function DeferredMount({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
