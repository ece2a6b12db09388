import { serializeCheckInsCsv, serializeWeightsCsv } from "../utils/csv/csvExport";

export function shareCheckInsCsv({ clock, sharing, store }) {
  return sharing.shareText({
    fileName: `lovage-check-ins-${clock.getToday()}.csv`,
    text: serializeCheckInsCsv(store.getState()),
  });
}

export function shareWeightsCsv({ clock, sharing, store }) {
  return sharing.shareText({
    fileName: `lovage-weights-${clock.getToday()}.csv`,
    text: serializeWeightsCsv(store.getState()),
  });
}
