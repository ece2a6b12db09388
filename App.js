import { ExpoRoot } from "expo-router";
import { ServicesContext } from "./context/services";

const routeContext = require.context("./app", true, /\.js$/);

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
