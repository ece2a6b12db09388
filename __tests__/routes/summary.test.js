import { screen } from "expo-router/testing-library";
import ReportContents from "../../components/report/ReportContents";
import {
  createCheckIn,
  createConsecutiveCheckIns,
  createTag,
  createWeightEntries,
} from "../../test/builders";
import { renderApp } from "../../test/renderApp";
import { advanceTime } from "../../test/rendering";
import {
  getButton,
  pickDateTime,
  pressButton,
  queryButton,
  selectOption,
  setSwitch,
} from "../../test/steps";

const CHECK_INS = createConsecutiveCheckIns(100, "2027-01-21").map((checkIn) => ({
  ...checkIn,
  note: "Late lunch",
}));

test("Settings leads to a PDF of the last 30 days", async () => {
  const services = await renderSummary({ initialUrl: "/settings" });
  await pressButton("Summary to share");

  expect(await sharePdf(services)).toMatchObject({
    fileName: "lovage-summary-2026-12-23-to-2027-01-21.pdf",
    page: { height: 792, width: 612 },
  });
});

test.each([
  ["Notes", "Late lunch"],
  ["Weight", "68.5 kg"],
])("%s is left out until it is switched on", async (name, text) => {
  const services = await renderSummary();
  expect((await sharePdf(services)).html).not.toContain(text);

  await setSwitch(name, true);

  expect((await sharePdf(services)).html).toContain(text);
});

test("has no Weight switch while weight tracking is off", async () => {
  await renderSummary({ settings: { weightEnabled: false } });

  expect(screen.queryByText("Weight")).toBeNull();
});

test("the screen and the PDF both say that older notes are left out", async () => {
  const expectedText = "The newest 33 of 90 notes fit. 57 older notes are left out.";
  const services = await renderSummary();
  await selectOption("90 days");
  await setSwitch("Notes", true);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect((await sharePdf(services)).html).toContain(expectedText);
});

test("escapes notes and tag names", async () => {
  const services = await renderSummary({
    checkIns: [createCheckIn({ date: "2027-01-21", note: "<i>tea</i>", tagIds: ["work"] })],
    tags: [createTag({ id: "work", name: "<u>R&D" })],
  });
  await setSwitch("Notes", true);
  const { html } = await sharePdf(services);

  expect(html).toContain("&lt;i&gt;tea&lt;/i&gt;");
  expect(html).toContain("&lt;u&gt;R&amp;D");
});

test("counts only the days between custom dates", async () => {
  const services = await renderSummary();
  await selectOption("Custom");
  await pickDateTime(/^From/, "2026-11-01");
  await pickDateTime(/^To/, "2026-11-10");

  expect((await sharePdf(services)).html).toContain("Good-day rate (10 of 10)");
});

test("refuses reversed dates", async () => {
  await renderSummary();
  await selectOption("Custom");
  await pickDateTime(/^To/, "2026-11-10");

  expect(screen.getByText(/The From date is after the To date/)).toBeOnTheScreen();
  expect(getButton("Share PDF")).toBeDisabled();
});

test("a period without check-ins cannot be shared", async () => {
  await renderSummary({ checkIns: [createCheckIn({ date: "2026-06-01" })] });

  expect(screen.getByText("No check-ins in this period.")).toBeOnTheScreen();
  expect(getButton("Share PDF")).toBeDisabled();
});

test("shows an empty state before the first check-in", async () => {
  await renderSummary({ checkIns: [] });

  expect(screen.getByText("Nothing to share yet.")).toBeOnTheScreen();
  expect(queryButton("Share PDF")).toBeNull();
});

test("disables the button while the PDF is being created", async () => {
  const services = await renderSummary();
  services.sharing.sharePdf.mockReturnValueOnce(new Promise(() => {}));
  await pressButton("Share PDF");

  expect(getButton("Creating PDF…")).toBeDisabled();
});

test("a failed print is reported and can be retried", async () => {
  const services = await renderSummary();
  services.sharing.sharePdf.mockRejectedValueOnce(new Error("disk is full"));
  await pressButton("Share PDF");

  expect(screen.getByText("Couldn’t create the PDF, try again")).toBeOnTheScreen();
  expect(getButton("Share PDF")).toBeEnabled();
});

test("does not rebuild the report when a minute passes", async () => {
  await renderSummary();
  const { report } = screen.UNSAFE_getByType(ReportContents).props;

  await advanceTime(60_000);

  expect(screen.UNSAFE_getByType(ReportContents).props.report).toBe(report);
});

function renderSummary(options) {
  return renderApp({
    checkIns: CHECK_INS,
    initialUrl: "/summary",
    settings: { weightEnabled: true, weightUnit: "kg" },
    weightEntries: createWeightEntries({ "2027-01-10": 68.5, "2027-01-20": 69 }),
    ...options,
  });
}

async function sharePdf({ sharing }) {
  await pressButton("Share PDF");

  return sharing.sharePdf.mock.lastCall[0];
}
