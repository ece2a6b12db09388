import { randomUUID } from "expo-crypto";
import { appLifecycle } from "./appLifecycle";
import { createClock } from "./clock";
import DateTimePicker from "./DateTimePicker";
import { haptics } from "./haptics";
import { localization } from "./localization";
import { onboardingFlag } from "./onboardingFlag";
import { splashScreen } from "./splashScreen";
import { openConnection } from "./sqlite";

/** Returns the phone's implementation of every service that an entry point hands in. */
export function createDeviceServices() {
  return {
    appLifecycle,
    clock: createClock(),
    createId: randomUUID,
    DateTimePicker,
    haptics,
    localization,
    onboardingFlag,
    openConnection,
    splashScreen,
  };
}
