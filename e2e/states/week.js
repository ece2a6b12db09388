export const states = [
  { name: "good", scenario: "typical" },
  { name: "hard", scenario: "hard-week" },
  { name: "unlogged", scenario: "long-gaps" },
  { name: "in-progress", scenario: "three-days" },
].map((state) => ({ path: "/week", ...state }));
