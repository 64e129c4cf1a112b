import type { PlanItem } from '@wayleaf/domain';

import type { MapMarker } from '@/device/map';

export function toCategoryMarker(item: PlanItem): MapMarker {
  return {
    id: item.id,
    coordinate: { lat: item.lat, lng: item.lng },
    accessibilityLabel: item.placeName,
    appearance: { type: 'category', category: item.category },
  };
}

export function toNumberedMarker(item: PlanItem, index: number): MapMarker {
  return {
    ...toCategoryMarker(item),
    accessibilityLabel: `Stop ${index + 1}: ${item.placeName}`,
    appearance: { type: 'number', number: index + 1 },
  };
}
