import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { failStatements } from "../../test/database";
import { renderApp } from "../../test/renderApp";
import { pressButton, skipOnboarding } from "../../test/steps";

test.each(["/", "/calendar", "/day/2027-01-21"])(
  "a fresh install opens %s on the first card",
  async (initialUrl) => {
    await renderApp({ initialUrl, isFreshInstall: true });

    expect(screen.getByLabelText("Page 1 of 3")).toBeOnTheScreen();
  }
);

test("Next shows the second card", async () => {
  await renderApp({ isFreshInstall: true });

  await pressButton("Next");

  expect(screen.getByLabelText("Page 2 of 3")).toBeOnTheScreen();
});

test("a swipe shows the second card", async () => {
  await renderApp({ isFreshInstall: true });
  const contentOffset = { x: Dimensions.get("window").width, y: 0 };

  fireEvent.scroll(screen.getByTestId("intro-pager"), { nativeEvent: { contentOffset } });

  expect(screen.getByLabelText("Page 2 of 3")).toBeOnTheScreen();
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
