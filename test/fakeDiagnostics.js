/** Returns a Diagnostics service that collects its events in memory. */
export function createFakeDiagnostics() {
  const events = [];

  return {
    events,
    async flush() {},
    async record(event) {
      events.push(event);
    },
  };
}
