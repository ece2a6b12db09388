/** A browser has no app switcher. */
export function createStandIn() {
  return { setEnabled: async () => {} };
}
