import { useSyncExternalStore } from 'react';

const ONLINE = { isConnected: true, type: 'wifi' };
const listeners = new Set();
let networkState = ONLINE;

function addEventListener(listener) {
  listeners.add(listener);
  listener(networkState);
  return () => listeners.delete(listener);
}

export function setNetworkState(state = ONLINE) {
  networkState = state;
  listeners.forEach((listener) => listener(state));
}

const netInfo = {
  addEventListener,
  configure() {},
  fetch: async () => networkState,
  refresh: async () => networkState,
  useNetInfo: () => useSyncExternalStore(addEventListener, () => networkState),
  NetInfoStateType: { wifi: 'wifi', cellular: 'cellular', ethernet: 'ethernet', none: 'none' },
};

export const netInfoModule = { __esModule: true, default: netInfo, ...netInfo };
