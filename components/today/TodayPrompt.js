import ExportPrompt from "./ExportPrompt";
import InactivityPrompt from "./InactivityPrompt";
import MoveToYesterdayPrompt from "./MoveToYesterdayPrompt";
import WeekPrompt from "./WeekPrompt";
import YesterdayPrompt from "./YesterdayPrompt";

const PROMPT_COMPONENTS = {
  export: ExportPrompt,
  inactivity: InactivityPrompt,
  moveToYesterday: MoveToYesterdayPrompt,
  week: WeekPrompt,
  yesterday: YesterdayPrompt,
};

/** prompt is the result of useTodayPrompt. */
export default function TodayPrompt({ prompt }) {
  const Prompt = PROMPT_COMPONENTS[prompt.name];

  return <Prompt onAccept={prompt.accept} onDismiss={prompt.dismiss} />;
}
