const POLL_INTERVAL_MS = 100;

/** Repeats `assertCondition` until it passes, for effects of triggers. Returns its result. */
export async function waitUntil(assertCondition, timeoutMs = 30000) {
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
