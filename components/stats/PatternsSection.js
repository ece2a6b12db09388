import { OUTCOMES } from "../../constants/outcomes";
import { describeComebacks, describeWeekdayPattern } from "../../utils/patternText";
import { describeOutcome } from "../../utils/textFormats";
import { SceneIllustration } from "../illustrations";
import { TopTagsCard } from "../tags";
import { Card, CardHeader, IllustratedCard, SectionLabel } from "../ui";
import MonthlyChart from "./MonthlyChart";
import TagPatternList from "./TagPatternList";
import WeekdayChart from "./WeekdayChart";

/** Takes the result of usePatterns. */
export default function PatternsSection({ months, patterns, weekdays }) {
  const { afterChallengingDay, tagPatterns, topTags, weekdayPatterns } = patterns;

  return (
    <>
      <SectionLabel>Patterns</SectionLabel>
      <Card>
        <CardHeader
          description={
            weekdayPatterns.map(describeWeekdayPattern).join(" ") ||
            "No weekday clearly stands out so far."
          }
          title="By weekday"
        />
        <WeekdayChart weekdays={weekdays} />
      </Card>
      <Card>
        <CardHeader title="By month" />
        <MonthlyChart months={months} />
      </Card>
      <TagPatternList patterns={tagPatterns} />
      <TopTagsCard
        groups={OUTCOMES.map((outcome) => ({
          label: `On ${describeOutcome(outcome)}s`,
          tags: topTags[outcome],
        }))}
      />
      {afterChallengingDay.goodCount > 0 ? (
        <IllustratedCard illustration={<SceneIllustration name="mixed" size={56} />}>
          <CardHeader
            description={describeComebacks(afterChallengingDay)}
            title="You have come back before"
          />
        </IllustratedCard>
      ) : null}
    </>
  );
}
