import { fillField, pressButton, scrollToText } from "../support/steps";

export const states = [
  { name: "list" },
  { name: "long-names", scenario: "long-tag-names" },
  { name: "edit", steps: [pressButton(/^Bored/)] },
  {
    name: "hidden",
    steps: [pressButton(/^Bored/), pressButton("Hide tag"), scrollToText(/^Hidden$/)],
  },
  {
    name: "duplicate-name",
    steps: [pressButton("Add"), fillField("Tag name", "tired"), pressButton("Save")],
  },
].map((state) => ({ path: "/tags", scenario: "typical", ...state }));
