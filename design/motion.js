export const MOTION = {
  duration: { fast: 150, standard: 240 },
  pressedScale: 0.98,
  spring: { damping: 13, mass: 0.8, stiffness: 190 },
};
