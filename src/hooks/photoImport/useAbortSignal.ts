import { useEffect, useRef } from 'react';

interface AbortControls {
  /** Aborts the previous signal and returns a new one. */
  createSignal: () => AbortSignal;
  abort: () => void;
}

/** Signals for one operation at a time. Unmounting aborts the current one. */
export function useAbortSignal(): AbortControls {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    createSignal() {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abort: () => controllerRef.current?.abort(),
  };
}
