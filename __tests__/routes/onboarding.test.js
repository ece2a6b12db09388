import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";
import { failStatements } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { openTab, pressButton, queryButton, selectOption, skipOnboarding } from "../../test/steps";

const PAGE_WIDTH = Dimensions.get("window").width;

test.each(["/", "/calendar", "/day/2027-01-21"])(
  "a fresh install opens %s on the first card",
  async (initialUrl) => {
    await renderApp({ initialUrl, isFreshInstall: true });

    expect(screen.getByLabelText("Page 1 of 3")).toBeOnTheScreen();
  }
);

test("Next scrolls to the second card", async () => {
  await renderApp({ isFreshInstall: true });

  await pressButton("Next");

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ animated: true, x: PAGE_WIDTH });
});

test("a swipe shows the second card", async () => {
  await renderApp({ isFreshInstall: true });

  swipeToPage(1);

  expect(screen.getByLabelText("Page 2 of 3")).toBeOnTheScreen();
});

test("Next on the last card opens the setup page with weight skipped", async () => {
  await renderApp({ isFreshInstall: true });
  swipeToPage(2);

  await pressButton("Next");

  expect(screen.getByRole("radio", { name: "Skip" })).toBeChecked();
});

test("skipping the weight unit hides Weight", async () => {
  await renderApp({ isFreshInstall: true });

  await skipOnboarding();
  await openTab("Stats");

  expect(queryButton("Weight")).toBeNull();
});

test.each(["kg", "lb"])("choosing %s enables the weight log in that unit", async (unit) => {
  await renderApp({ isFreshInstall: true });
  await pressButton("Skip");

  await selectOption(unit);
  await pressButton("Start");

  await openTab("Stats");
  await pressButton("Weight");
  await pressButton("Add");
  expect(screen.getByLabelText(`Weight in ${unit}`)).toBeOnTheScreen();
});

test("a restart after onboarding opens Today", async () => {
  const { restartApp } = await renderApp({ isFreshInstall: true });
  await skipOnboarding();

  await restartApp();

  expect(screen.getByText("How was today?")).toBeOnTheScreen();
});

test("a failed save stays in onboarding and shows the toast", async () => {
  const { connection } = await renderApp({ isFreshInstall: true });
  failStatements(connection, /INTO settings/);

  await skipOnboarding();

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByText("Start")).toBeOnTheScreen();
});

function swipeToPage(pageIndex) {
  const contentOffset = { x: pageIndex * PAGE_WIDTH, y: 0 };

  fireEvent.scroll(screen.getByTestId("intro-pager"), { nativeEvent: { contentOffset } });
}
