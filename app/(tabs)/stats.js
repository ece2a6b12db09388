import {
  GoodRatesCard,
  PatternsSection,
  StatsEmptyState,
  StreaksCard,
  TotalsCard,
} from "../../components/stats";
import { DeferredMount, LinkRow, ListGroup, Screen, TitleBar } from "../../components/ui";
import { useDateFormatter } from "../../context/locale";
import { openToday } from "../../hooks/navigation";
import { usePatterns } from "../../hooks/stats/usePatterns";
import { useStatsViewModel } from "../../hooks/stats/useStatsViewModel";

export default function StatsRoute() {
  const { isEmpty, isWeightEnabled, showsStreaks, stats, weekRange } = useStatsViewModel();
  const { formatDateRange } = useDateFormatter();
  const { loggedCount } = stats.allTime;

  return (
    <Screen isTab>
      <TitleBar subtitle="Progress, not perfection" title="Stats" />
      {isEmpty ? (
        <StatsEmptyState loggedCount={loggedCount} onOpenToday={openToday} />
      ) : (
        <>
          <GoodRatesCard stats={stats} />
          <TotalsCard counts={stats.allTime} />
          {showsStreaks ? <StreaksCard stats={stats} /> : null}
        </>
      )}
      <DeferredMount>
        {isEmpty ? null : <Patterns />}
        <ListGroup>
          {loggedCount > 0 ? (
            <LinkRow
              href="/week"
              icon="week"
              subtitle={formatDateRange(weekRange, "shortMonthAndDay")}
              title="Your week"
            />
          ) : null}
          {isWeightEnabled ? <LinkRow href="/weight" icon="weight" title="Weight" /> : null}
        </ListGroup>
      </DeferredMount>
    </Screen>
  );
}

function Patterns() {
  return <PatternsSection {...usePatterns()} />;
}
