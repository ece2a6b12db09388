import { MIN_CHECK_INS_FOR_STATS } from "../../constants/limits";
import { EmptyStateCard } from "../illustrations";
import { Button } from "../ui";

export default function StatsEmptyState({ loggedCount, onOpenToday }) {
  return (
    <EmptyStateCard
      message={`You have ${loggedCount} of ${MIN_CHECK_INS_FOR_STATS}. Either kind of day counts.`}
      title="Patterns appear after a few check-ins."
    >
      <Button label="Go to Today" onPress={onOpenToday} />
    </EmptyStateCard>
  );
}
