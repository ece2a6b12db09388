import { randomUUID } from "expo-crypto";
import { createReminderScheduler } from "../notifications/reminderScheduler";
import { createReminderTray } from "../notifications/reminderTray";
import { appearance } from "./appearance";
import { appLifecycle } from "./appLifecycle";
import { authentication } from "./authentication";
import { backupStorage } from "./backupStorage";
import { createClock } from "./clock";
import DateTimePicker from "./DateTimePicker";
import { filePicker } from "./filePicker";
import { haptics } from "./haptics";
import { links } from "./links";
import { localization } from "./localization";
import { onboardingFlag } from "./onboardingFlag";
import { screenPrivacy } from "./screenPrivacy";
import { sharing } from "./sharing";
import { splashScreen } from "./splashScreen";
import { databaseFiles, openConnection } from "./sqlite";
import { wakeLock } from "./wakeLock";

/** Returns the phone's implementation of every service that an entry point hands in. */
export function createDeviceServices() {
  const clock = createClock();

  return {
    appearance,
    appLifecycle,
    authentication,
    backupStorage,
    clock,
    createId: randomUUID,
    databaseFiles,
    DateTimePicker: (props) => <DateTimePicker {...props} clock={clock} />,
    filePicker,
    haptics,
    links,
    localization,
    onboardingFlag,
    openConnection,
    reminderScheduler: createReminderScheduler(clock),
    reminderTray: createReminderTray(clock),
    screenPrivacy,
    sharing,
    splashScreen,
    wakeLock,
  };
}
