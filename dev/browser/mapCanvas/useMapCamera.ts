import type { MapRegion } from '@wayleaf/domain';
import { useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { fitViewport, type Size, type Viewport } from '@/components/geo/projection';
import type { MapViewProps } from '@/device/map';

import { constrainViewport, getVisibleRegion } from './viewport';

export interface MapCamera {
  /** Null until the map has a size. */
  viewport: Viewport | null;
  resize(size: Size): void;
  showRegion(region: MapRegion): void;
  applyGesture(transform: (viewport: Viewport) => Viewport): void;
}

/** A movement has ended when the view has been still for this long. */
const SETTLE_DELAY_MS = 120;

export function useMapCamera({ initialRegion, onRegionChange }: MapViewProps): MapCamera {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const latestViewport = useRef<Viewport | null>(null);
  const requestedRegion = useRef(initialRegion);
  const reportRegion = useDebouncedCallback(
    (region: MapRegion, isGesture: boolean) => onRegionChange?.(region, { isGesture }),
    SETTLE_DELAY_MS,
  );

  function moveCamera(target: Viewport, isGesture: boolean): void {
    latestViewport.current = constrainViewport(target);
    setViewport(latestViewport.current);
    reportRegion(getVisibleRegion(latestViewport.current), isGesture);
  }

  return {
    viewport,
    resize({ width, height }) {
      if (width === 0 || height === 0) return;
      const current =
        latestViewport.current ?? fitViewport(requestedRegion.current, { width, height });
      moveCamera({ ...current, width, height }, false);
    },
    showRegion(region) {
      requestedRegion.current = region;
      if (!latestViewport.current) return;
      const { width, height } = latestViewport.current;
      moveCamera(fitViewport(region, { width, height }), false);
    },
    applyGesture(transform) {
      if (latestViewport.current) moveCamera(transform(latestViewport.current), true);
    },
  };
}
