import { signMediaDownloadsContract } from '@wayleaf/domain';
import type { Page, Request } from 'playwright-core';

import { waitUntil } from '../../tests/support/waitUntil';

/** Longer than an image's fade, and than the gap between signing a URL and requesting it. */
const IDLE_TIME_MS = 400;

const isImageRequest = (request: Request): boolean =>
  request.resourceType() === 'image' || request.url().endsWith(signMediaDownloadsContract.name);

/** Returns a function that resolves when no image has been loading for `IDLE_TIME_MS`. */
export function trackImageRequests(page: Page, timeoutMs: number): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  let lastResponseTime = 0;
  function removeRequest(request: Request): void {
    if (pendingRequests.delete(request)) lastResponseTime = Date.now();
  }
  page.on('request', (request) => isImageRequest(request) && pendingRequests.add(request));
  page.on('requestfinished', removeRequest);
  page.on('requestfailed', removeRequest);

  function assertIdle(): void {
    if (pendingRequests.size > 0 || Date.now() - lastResponseTime < IDLE_TIME_MS) {
      throw new Error(`Images did not load within ${timeoutMs} ms.`);
    }
  }

  return () => waitUntil(assertIdle, timeoutMs);
}
