import { createEmptyUserData } from "../../storage/userData";
import { createConsecutiveCheckIns } from "../../test/builders";
import { addDays } from "../../utils/localDates";
import { selectTodayPrompt } from "../../utils/todayPrompts";

const TODAY = "2027-01-21";

test.each([
  [29, {}, null],
  [30, {}, "export"],
  [30, { lastExportStartedOn: addDays(TODAY, -89) }, null],
  [30, { lastExportStartedOn: addDays(TODAY, -90) }, "export"],
  [30, { exportPromptDismissedOn: addDays(TODAY, -89) }, null],
  [30, { exportPromptDismissedOn: addDays(TODAY, -90) }, "export"],
])(
  "with %i check-ins and the settings %j, the prompt is %p",
  (checkInCount, settings, expectedName) => {
    const state = {
      checkIns: createConsecutiveCheckIns(checkInCount, TODAY),
      checkInTime: "12:00",
      locale: { firstWeekday: 0 },
      settings: { ...createEmptyUserData(TODAY).settings, ...settings },
      today: TODAY,
    };

    expect(selectTodayPrompt(state)).toBe(expectedName);
  }
);
