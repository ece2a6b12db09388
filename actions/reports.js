import { renderReportHtml } from "../utils/report/reportHtml";

/** Opens the share sheet with a PDF of report, a result of buildReport. */
export function shareReport({ sharing }, { colors, report }) {
  const { endDate, startDate } = report.period;

  return sharing.sharePdf({
    fileName: `lovage-summary-${startDate}-to-${endDate}.pdf`,
    html: renderReportHtml(report, colors),
    page: report.paperSize,
  });
}
