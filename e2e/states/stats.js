import { pressButton, scrollToText, touchChart } from "../support/steps";

const SHOW_CHARTS = scrollToText("By month");

export const states = [
  { name: "empty", scenario: "first-day" },
  { name: "totals", scenario: "typical" },
  { name: "no-recent-logs", scenario: "long-gaps" },
  { name: "charts", scenario: "typical", steps: [SHOW_CHARTS] },
  {
    name: "charts-touched",
    scenario: "typical",
    steps: [touchChart("weekday"), touchChart("monthly"), SHOW_CHARTS],
  },
  { name: "charts-one-point", scenario: "three-days", steps: [SHOW_CHARTS] },
  { name: "charts-equal-values", scenario: "equal-values", steps: [SHOW_CHARTS] },
  { name: "weekday-pattern", scenario: "patterns", steps: [scrollToText("By weekday")] },
  { name: "tag-patterns", scenario: "patterns", steps: [scrollToText("Noted most")] },
  { name: "charts-gaps", scenario: "long-gaps", steps: [SHOW_CHARTS] },
  { name: "charts-ten-years", scenario: "ten-years", steps: [SHOW_CHARTS] },
  { name: "patterns-collapsed", scenario: "ten-years", steps: [scrollToText(/more patterns/)] },
  { name: "patterns-expanded", scenario: "ten-years", steps: [pressButton(/more patterns/)] },
  { name: "long-tag-names", scenario: "long-tag-names", steps: [scrollToText("Noted most")] },
  { name: "streaks-hidden", scenario: "streaks-hidden" },
].map((state) => ({ path: "/stats", ...state }));
