import { useState } from "react";
import { formatCount } from "../../utils/textFormats";
import { Button } from "../ui";
import PatternCard from "./PatternCard";

const INITIAL_PATTERN_COUNT = 2;

/** patterns is the result of findTagPatterns, which is sorted from the strongest. */
export default function TagPatternList({ patterns }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePatterns = isExpanded ? patterns : patterns.slice(0, INITIAL_PATTERN_COUNT);
  const hiddenCount = patterns.length - visiblePatterns.length;

  return (
    <>
      {visiblePatterns.map((pattern) => (
        <PatternCard key={pattern.subject.id} pattern={pattern} />
      ))}
      {hiddenCount > 0 ? (
        <Button
          icon="chevronDown"
          label={`Show ${formatCount(hiddenCount, "more pattern")}`}
          onPress={() => setIsExpanded(true)}
          variant="secondary"
        />
      ) : null}
    </>
  );
}
