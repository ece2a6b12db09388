import { registerRootComponent } from "expo";
import { createServices } from "../../actions/services";
import { createBrowserServices } from "./browserServices";
import { applyControlStyles } from "./controlStyles";
import { acquireDatabaseLock } from "./databaseLock";
import { simulateFontScale } from "./fontScale";
import { loadGraphicsEngines } from "./graphicsEngines";
import { hideNotice, showNotice } from "./notice";

const SECOND_TAB_MESSAGE = "Lovage is open in another tab. Close that tab to continue here.";

/** Starts the app in a browser, or shows the reason that it cannot start. */
export async function startPreview() {
  try {
    const query = Object.fromEntries(new URLSearchParams(window.location.search));
    const services = createServices(createBrowserServices(query));

    if (query.fontScale !== undefined) {
      simulateFontScale(Number(query.fontScale));
    }

    await Promise.all([
      acquireDatabaseLock({ onWait: () => showNotice(SECOND_TAB_MESSAGE) }),
      loadGraphicsEngines(),
    ]);
    hideNotice();
    applyControlStyles();

    // Skia reads the CanvasKit global when it is first imported, so App must load after it.
    const { default: App } = await import("../../App");
    registerRootComponent(() => <App services={services} />);
  } catch (error) {
    showNotice(error.message);
  }
}
