import { EmptyStateCard } from "../components/illustrations";
import { PeriodChoice, ReportContents } from "../components/report";
import { Button, Screen, TitleBar, usePopRoute } from "../components/ui";
import { useReportViewModel } from "../hooks/report/useReportViewModel";

export default function SummaryRoute() {
  const { canShare, contentChoice, hasCheckIns, isSharing, periodChoice, report, sharePdf } =
    useReportViewModel();
  const popRoute = usePopRoute();
  const titleBar = (
    <TitleBar onBack={popRoute} subtitle="For a therapist or dietitian" title="Summary" />
  );

  if (!hasCheckIns) {
    return (
      <Screen>
        {titleBar}
        <EmptyStateCard
          message="Check in on Today, then come back for a PDF of your calendar, rates and patterns."
          title="Nothing to share yet."
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <Button
          icon="share"
          isDisabled={!canShare || isSharing}
          label={isSharing ? "Creating PDF…" : "Share PDF"}
          onPress={sharePdf}
        />
      }
      footnote={canShare ? "Anyone who has the PDF can read it." : null}
    >
      {titleBar}
      <PeriodChoice choice={periodChoice} />
      {canShare ? <ReportContents choice={contentChoice} report={report} /> : null}
      {report && !canShare ? (
        <EmptyStateCard
          message="Choose a longer period, or other dates."
          title="No check-ins in this period."
        />
      ) : null}
    </Screen>
  );
}
