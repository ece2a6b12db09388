import { formatCount } from "../../utils/textFormats";
import { Card, MetricRow } from "../ui";

export default function StreaksCard({ stats }) {
  return (
    <Card>
      <MetricRow
        metrics={[
          { label: "Current streak", value: formatCount(stats.currentStreak, "day") },
          { label: "Best streak", value: formatCount(stats.bestStreak, "day") },
        ]}
      />
    </Card>
  );
}
