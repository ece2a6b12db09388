/**
 * Queues a diagnostic event of the given type. error.message is omitted, because it can quote
 * a note, an outcome or a weight.
 */
export function recordFailure({ clock, diagnostics, store }, type, error) {
  if (store.getState().settings.diagnosticsEnabled) {
    diagnostics.record({
      errorName: String(error?.code ?? error?.name ?? "Unknown"),
      occurredAt: clock.getTimestamp(),
      type,
    });
  }
}

/** Runs a task whose failure must not fail its caller. A failure is recorded as failureType. */
export async function runBestEffort(services, failureType, task) {
  try {
    return await task();
  } catch (error) {
    recordFailure(services, failureType, error);

    return undefined;
  }
}
