import { router } from "expo-router";
import { NoteField, OutcomeButtons } from "../../components/checkIn";
import { NextBadgeCard, OutcomeMessage, SummaryCard, TodayPrompt } from "../../components/today";
import { Card, Screen, TitleBar } from "../../components/ui";
import { CHALLENGING, GOOD } from "../../constants/outcomes";
import { useDateFormatter } from "../../context/locale";
import { openBadge, openDay } from "../../hooks/navigation";
import { useTodayViewModel } from "../../hooks/today/useTodayViewModel";

const TITLES = { [CHALLENGING]: "Today is noted", [GOOD]: "Today was good" };
const CLEAR_TODAY_ACTION = { label: "Clear today", onPress: () => router.navigate("/clear-today") };

export default function TodayRoute() {
  const { editor, nextBadge, prompt, summary, today } = useTodayViewModel();
  const { formatDate } = useDateFormatter();
  const { noteDraft, outcome, selectOutcome } = editor;

  return (
    <Screen hasTextInput isTab>
      <TitleBar
        subtitle={formatDate(today, "weekdayAndDate")}
        title={TITLES[outcome] ?? "How was today?"}
      />
      <SummaryCard onOpenDay={openDay} summary={summary} />
      <OutcomeButtons
        isTall
        longPressAction={CLEAR_TODAY_ACTION}
        onSelect={selectOutcome}
        selectedOutcome={outcome}
      />
      {outcome || !prompt ? <OutcomeMessage outcome={outcome} /> : null}
      {prompt ? <TodayPrompt prompt={prompt} /> : null}
      {outcome === CHALLENGING || (outcome && noteDraft.text) ? (
        <Card>
          <NoteField
            draft={noteDraft}
            label={outcome === CHALLENGING ? "What made today hard?" : "What helped today?"}
          />
        </Card>
      ) : null}
      <NextBadgeCard badge={nextBadge} onOpenBadge={openBadge} />
    </Screen>
  );
}
