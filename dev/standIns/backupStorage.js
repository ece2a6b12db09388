import { createFakeBackupStorage } from "../fakes/fakeBackupStorage";

export function createStandIn() {
  return createFakeBackupStorage();
}
