import { router } from "expo-router";
import { OutcomeButtons } from "../../components/checkIn";
import {
  BreatheButton,
  NextBadgeCard,
  OutcomeMessage,
  ReflectionCard,
  SummaryCard,
  TodayPrompt,
} from "../../components/today";
import { DeferredMount, Screen, TitleBar, useLayoutMode } from "../../components/ui";
import { CHALLENGING, GOOD } from "../../constants/outcomes";
import { useDateFormatter } from "../../context/locale";
import { openBadge, openDay } from "../../hooks/navigation";
import { useTodayViewModel } from "../../hooks/today/useTodayViewModel";

const TITLES = { [CHALLENGING]: "Today is noted", [GOOD]: "Today was good" };
const UNLOGGED_TITLE = "How was today?";
const ALL_TITLES = [UNLOGGED_TITLE, ...Object.values(TITLES)];
const CLEAR_TODAY_ACTION = { label: "Clear today", onPress: () => router.navigate("/clear-today") };

// Only the content subscribes to the store, so a tap or keystroke does not render the scroll view.
export default function TodayRoute() {
  return (
    <Screen hasTextInput isTab>
      <TodayContent />
    </Screen>
  );
}

function TodayContent() {
  const { editor, nextBadge, prompt, showsStreaks, summary, today } = useTodayViewModel();
  const { formatDate } = useDateFormatter();
  const { outcome, selectOutcome } = editor;
  const isPromptAboutCheckIn = prompt?.name === "moveToYesterday";
  // With large text, a summary above the buttons would push them off the screen.
  const { isLargeText } = useLayoutMode();
  const summaryCard = (
    <SummaryCard onOpenDay={openDay} showsStreaks={showsStreaks} summary={summary} />
  );

  return (
    <>
      <TitleBar
        action={<BreatheButton onPress={() => router.navigate("/breathe")} />}
        alternativeTitles={ALL_TITLES}
        subtitle={formatDate(today, "weekdayAndDate")}
        title={TITLES[outcome] ?? UNLOGGED_TITLE}
      />
      {isLargeText ? null : summaryCard}
      <OutcomeButtons
        isTall
        longPressAction={CLEAR_TODAY_ACTION}
        onSelect={selectOutcome}
        selectedOutcome={outcome}
      />
      {outcome || !prompt ? <OutcomeMessage outcome={outcome} /> : null}
      {isPromptAboutCheckIn ? <TodayPrompt prompt={prompt} /> : null}
      {outcome ? (
        <DeferredMount key={today}>
          <ReflectionCard editor={editor} />
        </DeferredMount>
      ) : null}
      {prompt && !isPromptAboutCheckIn ? <TodayPrompt prompt={prompt} /> : null}
      {isLargeText ? summaryCard : null}
      <NextBadgeCard badge={nextBadge} onOpenBadge={openBadge} />
    </>
  );
}
