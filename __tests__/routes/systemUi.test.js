import { screen } from "@testing-library/react-native";
import { NavigationBar } from "expo-navigation-bar";
import { Keyboard } from "react-native";
import { renderApp } from "../../test/renderApp";
import { pressButton } from "../../test/steps";

test("opening a sheet dismisses the keyboard", async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await pressButton("Wednesday, January 20, not logged");

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each([
  ["dark", "light"],
  ["light", "dark"],
])("the %s appearance gives the navigation bar %s content", async (appearance, expectedStyle) => {
  await renderApp({ settings: { appearance } });

  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe(expectedStyle);
});
