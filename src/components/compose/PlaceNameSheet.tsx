import type { CitySummary, Coordinate, NamedPlace } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { CityPickerSheet } from '@/components/geo/CityPickerSheet';
import { Sheet } from '@/components/ui';
import { usePinCity } from '@/hooks/compose/usePinCity';

import { PlaceNameForm } from './PlaceNameForm';

interface PlaceNameSheetProps {
  coordinate: Coordinate;
  initialName: string;
  /** The name that remains if the sheet is closed: empty for a new place. */
  savedName: string;
  searchedCity: CitySummary | null;
  isCityFixed: boolean;
  onMovePin: (placeName: string) => void;
  onSubmit: (place: NamedPlace) => void;
  onClose: () => void;
}

/** Names a pinned spot. Open while mounted. */
export function PlaceNameSheet({
  initialName,
  savedName,
  searchedCity,
  isCityFixed,
  onMovePin,
  onClose,
  ...formProps
}: PlaceNameSheetProps): ReactElement {
  const pinCity = usePinCity(formProps.coordinate, searchedCity);
  const [placeName, setPlaceName] = useState(initialName);
  const [chosenCity, setChosenCity] = useState(isCityFixed ? searchedCity : null);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        title="Name this place"
        hasUnsavedChanges={!['', savedName].includes(placeName.trim())}
      >
        <PlaceNameForm
          {...formProps}
          placeName={placeName}
          onPlaceNameChange={setPlaceName}
          onMovePin={() => onMovePin(placeName)}
          city={chosenCity ?? pinCity.city}
          isCityLoading={!chosenCity && pinCity.isLoading}
          onCityPress={isCityFixed ? undefined : () => setIsChoosingCity(true)}
        />
      </Sheet>
      <CityPickerSheet
        isOpen={isChoosingCity}
        onClose={() => setIsChoosingCity(false)}
        onSelect={setChosenCity}
        suggestions={searchedCity ? [searchedCity] : []}
      />
    </>
  );
}
