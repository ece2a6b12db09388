import {
  GoodRatesCard,
  MonthlyChart,
  StatsEmptyState,
  StreaksCard,
  TotalsCard,
  WeekdayChart,
} from "../../components/stats";
import {
  Card,
  CardHeader,
  LinkRow,
  ListGroup,
  Screen,
  SectionLabel,
  TitleBar,
} from "../../components/ui";
import { openToday } from "../../hooks/navigation";
import { useStatsViewModel } from "../../hooks/stats/useStatsViewModel";

export default function StatsRoute() {
  const { isEmpty, isWeightEnabled, stats } = useStatsViewModel();

  return (
    <Screen isTab>
      <TitleBar subtitle="Progress, not perfection" title="Stats" />
      {isEmpty ? (
        <StatsEmptyState loggedCount={stats.allTime.loggedCount} onOpenToday={openToday} />
      ) : (
        <>
          <GoodRatesCard stats={stats} />
          <TotalsCard counts={stats.allTime} />
          <StreaksCard stats={stats} />
          <SectionLabel>Patterns</SectionLabel>
          <Card>
            <CardHeader title="By weekday" />
            <WeekdayChart weekdays={stats.weekdays} />
          </Card>
          <Card>
            <CardHeader title="By month" />
            <MonthlyChart months={stats.months} />
          </Card>
        </>
      )}
      <ListGroup>
        {isWeightEnabled ? <LinkRow href="/weight" icon="weight" title="Weight" /> : null}
      </ListGroup>
    </Screen>
  );
}
