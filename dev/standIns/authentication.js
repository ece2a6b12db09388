/** `?authentication=denied` or `=unavailable` sets the result of every prompt. */
export function createStandIn({ authentication = "granted" }) {
  return { authenticate: async () => authentication };
}
