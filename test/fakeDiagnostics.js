/** Returns a Diagnostics service that collects its events in memory. */
export function createFakeDiagnostics() {
  const events = [];

  return {
    async clear() {
      events.length = 0;
    },
    events,
    async flush() {},
    async record(event) {
      events.push(event);
    },
  };
}
