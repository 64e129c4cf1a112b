export type PaceRequest = <Result>(
  startRequest: () => Promise<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

/** Starts requests in order, `intervalMs` apart. One that is aborted while it waits uses no turn. */
export function createRequestPacer(intervalMs: number): PaceRequest {
  let lastTurn: Promise<unknown> = Promise.resolve();
  let lastStartedAt = -Infinity;

  async function waitForTurn(signal?: AbortSignal): Promise<void> {
    // Bounded by `intervalMs` because the user can set the device's clock back.
    const delayMs = Math.min(intervalMs, lastStartedAt + intervalMs - Date.now());
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (signal?.aborted) throw new Error('The request was aborted before it started.');
    lastStartedAt = Date.now();
  }

  return (startRequest, signal) => {
    const turn = lastTurn.then(() => waitForTurn(signal));
    lastTurn = turn.catch(() => undefined);
    return turn.then(startRequest);
  };
}
