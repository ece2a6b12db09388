import { useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { shareReport } from "../../actions/reports";
import { PALETTES } from "../../design";
import { buildReport } from "../../utils/report/reportData";
import { useAction } from "../useAction";
import { useAppStore } from "../useAppStore";
import { useSingleFlight } from "../useSingleFlight";
import { useReportPeriod } from "./useReportPeriod";

export function useReportViewModel() {
  const state = useAppStore(useShallow(selectReportState));
  const periodChoice = useReportPeriod();
  const [includesNotes, setIncludesNotes] = useState(false);
  const [includesWeight, setIncludesWeight] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const runShareReport = useAction(shareReport, "Couldn’t create the PDF, try again");
  const report = periodChoice.errorMessage
    ? null
    : buildReport(state, { includesNotes, includesWeight, period: periodChoice.period });

  const sharePdf = useSingleFlight(async () => {
    setIsSharing(true);
    await runShareReport({ colors: PALETTES.light, report });
    setIsSharing(false);
  });

  return {
    canShare: report !== null && report.counts.loggedCount > 0,
    contentChoice: {
      includesNotes,
      includesWeight,
      isWeightEnabled: state.settings.weightEnabled,
      setIncludesNotes,
      setIncludesWeight,
    },
    hasCheckIns: state.checkIns.length > 0,
    isSharing,
    periodChoice,
    report,
    sharePdf,
  };
}

function selectReportState({ checkIns, locale, settings, tags, today, weightEntries }) {
  return { checkIns, locale, settings, tags, today, weightEntries };
}
