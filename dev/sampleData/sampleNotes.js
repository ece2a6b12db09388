import { CHALLENGING, GOOD } from "../../constants/outcomes";

export const SAMPLE_NOTES = {
  [GOOD]: [
    "Ate lunch outside, away from my desk",
    "Cooked with a friend and took our time",
    "Noticed I was hungry and stopped for a real breakfast",
    "Phone in the other room during dinner",
    "Had cake at the party and enjoyed every bite",
  ],
  [CHALLENGING]: [
    "Worked through lunch, then ate in a rush",
    "Slept five hours and felt on edge all day",
    "Family dinner, lots of comments about food",
    "Ate in front of the TV and hardly tasted it",
    "Long travel day with no time to sit down",
    "Felt lonely in the evening",
  ],
};
