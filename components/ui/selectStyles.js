import { clsx } from "clsx";

/** selectStyles(styles, "button", { selected }) returns the entries of styles that clsx selects. */
export function selectStyles(styles, ...names) {
  return clsx(names)
    .split(" ")
    .map((name) => styles[name]);
}
