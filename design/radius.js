export const RADIUS = { button: 16, card: 20, input: 14, outcomeButton: 24, pill: 999, sheet: 28 };
