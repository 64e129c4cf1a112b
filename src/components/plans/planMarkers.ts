import type { PlanPlace } from '@wayleaf/domain';

import type { MapMarker } from '@/device/map';

type MarkedPlace = PlanPlace & { id: string };

export function toCategoryMarker(item: MarkedPlace): MapMarker {
  return {
    id: item.id,
    coordinate: { lat: item.lat, lng: item.lng },
    accessibilityLabel: item.placeName,
    appearance: { type: 'category', category: item.category },
  };
}

export function toNumberedMarker(item: MarkedPlace, index: number): MapMarker {
  return {
    ...toCategoryMarker(item),
    accessibilityLabel: `Stop ${index + 1}: ${item.placeName}`,
    appearance: { type: 'number', number: index + 1 },
  };
}
