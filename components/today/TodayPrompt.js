import MoveToYesterdayPrompt from "./MoveToYesterdayPrompt";
import YesterdayPrompt from "./YesterdayPrompt";

const PROMPT_COMPONENTS = {
  moveToYesterday: MoveToYesterdayPrompt,
  yesterday: YesterdayPrompt,
};

/** prompt is the result of useTodayPrompt. */
export default function TodayPrompt({ prompt }) {
  const Prompt = PROMPT_COMPONENTS[prompt.name];

  return <Prompt onAccept={prompt.accept} onDismiss={prompt.dismiss} />;
}
