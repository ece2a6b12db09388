import { router } from "expo-router";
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
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  TitleBar,
} from "../../components/ui";
import { useStatsViewModel } from "../../hooks/stats/useStatsViewModel";

export default function StatsRoute() {
  const { isEmpty, isWeightEnabled, stats } = useStatsViewModel();

  return (
    <Screen isTab>
      <TitleBar subtitle="Progress, not perfection" title="Stats" />
      {isEmpty ? (
        <StatsEmptyState
          loggedCount={stats.allTime.loggedCount}
          onOpenToday={() => router.navigate("/")}
        />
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
        {isWeightEnabled ? (
          <ListRow icon="weight" onPress={() => router.navigate("/weight")} title="Weight" />
        ) : null}
      </ListGroup>
    </Screen>
  );
}
