import { pressButton, selectSegment } from "../support/steps";

export const states = [
  { name: "current", steps: [selectSegment("Year")] },
  { name: "first", steps: [selectSegment("Year"), pressButton("Previous year")] },
  {
    name: "full",
    scenario: "ten-years",
    steps: [selectSegment("Year"), pressButton("Previous year")],
  },
].map((state) => ({ path: "/calendar", scenario: "typical", ...state }));
