export { default as BreathingExercise } from "./BreathingExercise";
