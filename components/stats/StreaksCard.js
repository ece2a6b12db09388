import { formatCount } from "../../utils/textFormats";
import { Card, MetricGroup } from "../ui";

export default function StreaksCard({ stats }) {
  return (
    <Card>
      <MetricGroup
        metrics={[
          {
            isMuted: stats.currentStreak === 0,
            label: "Current streak",
            value: formatCount(stats.currentStreak, "day"),
          },
          {
            isMuted: stats.bestStreak === 0,
            label: "Best streak",
            value: formatCount(stats.bestStreak, "day"),
          },
        ]}
      />
    </Card>
  );
}
