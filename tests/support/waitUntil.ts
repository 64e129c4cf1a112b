const POLL_INTERVAL_MS = 100;

/** Repeats `assertCondition` until it passes, for effects of triggers. Returns its result. */
export async function waitUntil<Result>(
  assertCondition: () => Result,
  timeoutMs = 30000,
): Promise<Awaited<Result>> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
