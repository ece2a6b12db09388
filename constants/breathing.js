const CYCLE_COUNT = 6;
const CYCLE = [
  { durationMs: 4000, instruction: "Breathe in", isInhale: true },
  { durationMs: 6000, instruction: "Breathe out", isInhale: false },
];

/** One minute in all. */
export const BREATHING_PHASES = Array(CYCLE_COUNT).fill(CYCLE).flat();

export const FEELINGS = [
  {
    icon: "meal",
    label: "Hungry",
    suggestion:
      "Hunger is a good reason to eat. Choose something you enjoy, and sit down with it if you can.",
    title: "Have something to eat",
  },
  {
    icon: "storm",
    label: "Stressed",
    suggestion:
      "Let your shoulders drop, then write down the one next thing. The rest can wait ten minutes.",
    title: "One thing at a time",
  },
  {
    icon: "moon",
    label: "Tired",
    suggestion:
      "Lie down or close your eyes for ten minutes. Let the rest of today be easy where it can.",
    title: "Take a short rest",
  },
  {
    icon: "cloud",
    label: "Bored",
    suggestion: "Step outside for a moment, or put on a song you love and listen to all of it.",
    title: "Change the scene",
  },
  {
    icon: "message",
    label: "Lonely",
    suggestion: "Send a message to someone you like. “Thinking of you” is enough.",
    title: "Reach out to someone",
  },
  {
    icon: "question",
    label: "Not sure",
    suggestion:
      "Put your feet on the floor and name three things you can see. Then do whatever feels kind.",
    title: "Not knowing is fine",
  },
];
