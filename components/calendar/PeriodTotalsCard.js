import { formatRate } from "../../utils/textFormats";
import { Card, MetricGroup } from "../ui";

/** counts is the result of countOutcomes. */
export default function PeriodTotalsCard({ counts }) {
  return (
    <Card>
      <MetricGroup
        metrics={[
          { label: "Good", value: counts.goodCount },
          { label: "Challenging", value: counts.challengingCount },
          { label: "Good rate", value: formatRate(counts.goodRate) },
        ]}
      />
    </Card>
  );
}
