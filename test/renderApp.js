import { renderRouter, screen } from "expo-router/testing-library";
import { createServices } from "../actions/services";
import { ServicesContext } from "../context/services";
import { advanceTime, waitUntilIdle } from "./rendering";
import { createSeededDevice } from "./services";

/**
 * Renders the real routes at initialUrl, and returns the services once the launch has finished.
 * The other options are those of createSeededDevice.
 */
export async function renderApp({ initialUrl, ...options } = {}) {
  return renderAppOnDevice(await createSeededDevice(options), initialUrl);
}

/** Like renderApp, for a prepared device. The result's restartApp() launches on it again. */
export async function renderAppOnDevice(device, initialUrl) {
  const services = createServices(device);

  function ServicesProvider({ children }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }

  async function restartApp() {
    screen.unmount();
    await advanceTime(0);

    return renderAppOnDevice(device);
  }

  // renderRouter discards pending timers, and Reanimated requests no frame while it awaits one.
  jest.runOnlyPendingTimers();
  renderRouter("./app", { initialUrl, wrapper: ServicesProvider });
  await waitUntilIdle();

  return { ...services, restartApp };
}
