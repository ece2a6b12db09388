import { formatCount } from "../../utils/textFormats";

const REQUIREMENT_FORMATS = {
  comeback: () => "Challenging, then good",
  streak: (threshold) => `${threshold}-day streak`,
  totalGood: (threshold) => `${threshold} good days`,
  totalLogged: (threshold) => `${threshold} days logged`,
};

export function describeRequirement({ kind, threshold }) {
  return REQUIREMENT_FORMATS[kind](threshold);
}

export function describeProgress({ progress, threshold }) {
  return `${progress} of ${formatCount(threshold, "day")}`;
}
