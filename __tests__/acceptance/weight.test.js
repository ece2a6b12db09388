import { screen } from "@testing-library/react-native";
import { readWeightEntries } from "../../storage/weightEntriesTable";
import { renderApp } from "../../test/renderApp";
import {
  enterText,
  getButton,
  openTab,
  pickOption,
  pressButton,
  setSwitch,
} from "../../test/steps";

test("7: 150 lb is listed as 150 lb, and as 68.0 kg after the unit changes", async () => {
  await renderApp({ initialUrl: "/settings" });
  await setSwitch("Weight tracking", true);
  await pickOption("Unit", "lb");

  await addWeight("150", "lb");

  expect(getButton("Today, 150 lb")).toBeOnTheScreen();
  await pressButton("Back");
  await openTab("Settings");
  await pickOption("Unit", "kg");
  await openTab("Stats");
  await pressButton("Weight");
  expect(getButton("Today, 68.0 kg")).toBeOnTheScreen();
});

test("8: 500 kg is blocked with the accepted range", async () => {
  const { connection } = await renderApp({ settings: { weightEnabled: true, weightUnit: "kg" } });

  await addWeight("500", "kg");

  expect(screen.getByText("Enter a weight between 20 and 400 kg.")).toBeOnTheScreen();
  expect(await readWeightEntries(connection)).toEqual([]);
});

async function addWeight(text, unit) {
  await openTab("Stats");
  await pressButton("Weight");
  await pressButton("Add");
  enterText(`Weight in ${unit}`, text);
  await pressButton("Save");
}
