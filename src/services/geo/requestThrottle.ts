export type ThrottleRequest = <Result>(
  startRequest: () => Promise<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

/** Starts requests in order, `intervalMs` apart. One that is aborted while it waits uses no slot. */
export function createRequestThrottle(intervalMs: number): ThrottleRequest {
  let lastSlot: Promise<unknown> = Promise.resolve();
  let lastStartedAt = -Infinity;

  async function waitForSlot(signal?: AbortSignal): Promise<void> {
    // Bounded by `intervalMs` because the user can set the device's clock back.
    const delayMs = Math.min(intervalMs, lastStartedAt + intervalMs - Date.now());
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (signal?.aborted) throw new Error('The request was aborted before it started.');
    lastStartedAt = Date.now();
  }

  return (startRequest, signal) => {
    const slot = lastSlot.then(() => waitForSlot(signal));
    lastSlot = slot.catch(() => undefined);
    return slot.then(startRequest);
  };
}
