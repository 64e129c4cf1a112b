import {
  formatQuantity,
  listKeptPhotos,
  listUniqueById,
  toAssignedLocation,
  type AssignableCity,
  type ImportDraft,
  type PhotoChanges,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { CityPickerSheet } from '@/components/geo/CityPickerSheet';

interface AssignCitySheetProps {
  isOpen: boolean;
  draft: ImportDraft;
  photoIds: string[];
  onAssign: (changes: PhotoChanges) => void;
  onClose: () => void;
}

function listDraftCities(draft: ImportDraft): AssignableCity[] {
  const cities = listKeptPhotos(draft).flatMap(({ location: { city, timeZone } }) =>
    city ? { ...city, timeZone: timeZone ?? undefined } : [],
  );
  return listUniqueById(cities);
}

export function AssignCitySheet({
  draft,
  photoIds,
  onAssign,
  ...sheetProps
}: AssignCitySheetProps): ReactElement {
  function assignCity(city: AssignableCity): void {
    const location = toAssignedLocation(city);
    onAssign(Object.fromEntries(photoIds.map((id) => [id, { location }])));
  }
  return (
    <CityPickerSheet
      {...sheetProps}
      title={`City of ${formatQuantity(photoIds.length, 'photo')}`}
      suggestions={listDraftCities(draft)}
      suggestionsTitle="In this import"
      onSelect={assignCity}
    />
  );
}
