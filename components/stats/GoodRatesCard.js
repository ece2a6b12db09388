import { formatRate } from "../../utils/textFormats";
import { Card, MetricGroup, ThemedText } from "../ui";

export default function GoodRatesCard({ stats }) {
  return (
    <Card>
      <ThemedText color="secondaryText" role="heading" variant="overline">
        Good-day rate
      </ThemedText>
      <MetricGroup
        metrics={[
          { label: "Last 7 days", value: formatRate(stats.last7Days.goodRate) },
          { label: "Last 30 days", value: formatRate(stats.last30Days.goodRate) },
          { label: "All time", value: formatRate(stats.allTime.goodRate) },
        ]}
      />
    </Card>
  );
}
