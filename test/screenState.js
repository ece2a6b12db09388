import { screen, within } from "@testing-library/react-native";
import { Switch, TextInput } from "react-native";
import Toast from "../components/ui/Toast";

/** Returns the route, text, input values and selected controls on screen, without the toast. */
export function readScreenState() {
  const toastTexts = screen
    .UNSAFE_queryAllByType(Toast)
    .flatMap((toast) => queryTexts(within(toast)));
  const selectedControls = [
    ...screen.queryAllByRole(/./, { selected: true }),
    ...screen.queryAllByRole(/./, { checked: true }),
  ];

  return {
    inputValues: [Switch, TextInput]
      .flatMap((type) => screen.UNSAFE_queryAllByType(type))
      .map(({ props }) => props.value),
    pathname: screen.getPathname(),
    selectedTexts: selectedControls.flatMap((control) => queryTexts(within(control))).map(getText),
    texts: queryTexts(screen)
      .filter((text) => !toastTexts.includes(text))
      .map(getText),
  };
}

function queryTexts(queries) {
  return queries.queryAllByText(/./);
}

function getText(node) {
  return typeof node === "string" ? node : node.children.map(getText).join("");
}
