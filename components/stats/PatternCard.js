import { describeTagPattern, formatGoodShare } from "../../utils/patternText";
import { Card, LabeledProgress, ThemedText } from "../ui";

/** pattern is one result of findTagPatterns. */
export default function PatternCard({ pattern }) {
  return (
    <Card>
      <ThemedText color="secondaryText" role="heading" variant="overline">
        From your tags
      </ThemedText>
      <ThemedText variant="bodyStrong">{describeTagPattern(pattern)}</ThemedText>
      <GoodShareBar counts={pattern.group} label="With it" />
      <GoodShareBar counts={pattern.others} label="Other tagged days" />
    </Card>
  );
}

function GoodShareBar({ counts, label }) {
  return (
    <LabeledProgress
      fraction={counts.goodCount / counts.loggedCount}
      label={label}
      labelVariant="footnote"
      value={`${formatGoodShare(counts)} good`}
    />
  );
}
