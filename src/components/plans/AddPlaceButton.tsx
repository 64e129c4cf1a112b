import type { CitySummary, PlanPlace } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { PlacePickerSheet } from '@/components/compose/PlacePickerSheet';
import { Button } from '@/components/ui';

interface AddPlaceButtonProps {
  city: CitySummary;
  onAdd: (place: PlanPlace) => void;
}

export function AddPlaceButton({ city, onAdd }: AddPlaceButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="tinted" icon="add" label="Add a place" onPress={() => setIsOpen(true)} />
      <PlacePickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Add a place"
        city={city}
        isCityFixed
        onSelect={({ insightId, placeName, lat, lng, category }) =>
          onAdd({ insightId, placeName, lat, lng, category: category ?? 'other' })
        }
      />
    </>
  );
}
