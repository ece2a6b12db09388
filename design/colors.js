// `challenging` is a fill only. Text and icons in that hue use `challengingText`.
export const PALETTES = {
  light: {
    background: "#F6F4EE",
    challenging: "#EDA93F",
    challengingContainer: "#FBEBCF",
    challengingText: "#85500A",
    danger: "#B0362D",
    divider: "#E2DED3",
    good: "#2F7250",
    goodAccent: "#63A877",
    goodContainer: "#DDEDDF",
    onChallenging: "#2B1B02",
    onGood: "#FFFFFF",
    onPrimary: "#FFFFFF",
    outline: "#7F847B",
    primary: "#1A1F1B",
    secondaryText: "#585F58",
    selectedSegment: "#FFFFFF",
    surface: "#FFFFFF",
    surfaceVariant: "#ECE9E0",
    switchThumb: "#FFFFFF",
    switchTrack: "#2F7250",
    text: "#1A1F1B",
  },
  dark: {
    background: "#0F1210",
    challenging: "#EDB25A",
    challengingContainer: "#372B15",
    challengingText: "#F0BE70",
    danger: "#F0948A",
    divider: "#2F3631",
    good: "#86CB9C",
    goodAccent: "#4F9A6C",
    goodContainer: "#1C3326",
    onChallenging: "#2B1B02",
    onGood: "#0C2014",
    onPrimary: "#0F1210",
    outline: "#7C857E",
    primary: "#F3F4EF",
    secondaryText: "#A9B1AA",
    selectedSegment: "#0F1210",
    surface: "#1C211E",
    surfaceVariant: "#29302B",
    switchThumb: "#FFFFFF",
    switchTrack: "#4F9A6C",
    text: "#F3F4EF",
  },
};

/** Colors of an earned badge by kind, the same in both palettes. */
export const BADGE_COLORS = {
  comeback: { fill: "#B0621A", label: "#FFFFFF", ring: "#FFD394" },
  streak: { fill: "#2F7250", label: "#FFFFFF", ring: "#8FD0A3" },
  totalGood: { fill: "#256C7C", label: "#FFFFFF", ring: "#93D3DE" },
  totalLogged: { fill: "#63549C", label: "#FFFFFF", ring: "#C5B9F0" },
};

/** Palette keys by outcome. */
export const OUTCOME_COLORS = {
  challenging: {
    accent: "challengingText",
    container: "challengingContainer",
    fill: "challenging",
    onFill: "onChallenging",
  },
  good: { accent: "good", container: "goodContainer", fill: "good", onFill: "onGood" },
};
