import type { Page } from 'playwright-core';

import { PORTS } from '../../dev/environment';

/** `unanswered` renders a screen's loading state, then the error state that follows it. */
export const NETWORK_STATES = ['unanswered', 'offline'] as const;
export type NetworkState = (typeof NETWORK_STATES)[number];

const BACKEND_URL_PATTERN = new RegExp(`:(${PORTS.firestore}|${PORTS.functions})/`);

export async function applyNetworkState(page: Page, networkState: NetworkState): Promise<void> {
  if (networkState === 'offline') await page.context().setOffline(true);
  else await page.route(BACKEND_URL_PATTERN, () => {});
}
