import {
  createRegion,
  getCityRegion,
  getCountryRegion,
  type CitySummary,
  type Coordinate,
  type MapRegion,
  type NamedPlace,
  type PickedPlace,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { MapPickerSheet } from '@/components/geo/MapPickerSheet';
import { ListRow, Sheet } from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';

import { PlaceNameSheet } from './PlaceNameSheet';
import { PlaceSearch } from './PlaceSearch';

const STREET_DELTA_DEGREES = 0.005;

interface PlacePickerProps {
  onClose: () => void;
  onSelect: (place: PickedPlace) => void;
  /** The city in which the search starts. */
  city: CitySummary | null;
  isCityFixed?: boolean;
  /** The place that is being replaced, which the user may rename or move instead. */
  currentPlace?: NamedPlace | null;
  title?: string;
}

type Step =
  | { type: 'search' }
  | { type: 'map'; placeName: string; coordinate?: Coordinate }
  | { type: 'name'; placeName: string; coordinate: Coordinate };

const SEARCH_STEP: Step = { type: 'search' };

/** A cancelled "Move the pin" returns to the name that was typed. */
function leaveMapStep(step: Step): Step {
  if (step.type !== 'map') return step;
  const { placeName, coordinate } = step;
  return coordinate ? { type: 'name', placeName, coordinate } : SEARCH_STEP;
}

function PlacePicker({
  onClose,
  onSelect,
  city: initialCity,
  isCityFixed = false,
  currentPlace,
  title = 'Choose a place',
}: PlacePickerProps): ReactElement {
  const { homeCountry } = useCurrentUser();
  const [city, setCity] = useState(initialCity);
  const [step, setStep] = useState<Step>(SEARCH_STEP);

  function selectPlace(place: PickedPlace): void {
    onSelect(place);
    onClose();
  }

  function pinPlace(placeName: string, coordinate?: Coordinate): void {
    setStep(coordinate ? { type: 'name', placeName, coordinate } : { type: 'map', placeName });
  }

  function getPickerRegion(coordinate?: Coordinate): MapRegion {
    if (coordinate) return createRegion(coordinate, STREET_DELTA_DEGREES);
    return city ? getCityRegion(city) : getCountryRegion(homeCountry);
  }

  if (step.type === 'map') {
    return (
      <MapPickerSheet
        isOpen
        initialRegion={getPickerRegion(step.coordinate)}
        onSelect={(coordinate) => pinPlace(step.placeName, coordinate)}
        // The sheet also calls this after `onSelect`, which has already advanced the step.
        onClose={() => setStep(leaveMapStep)}
      />
    );
  }
  if (step.type === 'name') {
    return (
      <PlaceNameSheet
        coordinate={step.coordinate}
        initialName={step.placeName}
        savedName={currentPlace?.placeName ?? ''}
        searchedCity={city}
        isCityFixed={isCityFixed}
        onMovePin={(placeName) => setStep({ type: 'map', placeName, coordinate: step.coordinate })}
        onSubmit={(place) => selectPlace({ ...place, category: null, insightId: null })}
        onClose={() => setStep(SEARCH_STEP)}
      />
    );
  }
  return (
    <Sheet isOpen onClose={onClose} title={title} size="full" isScrollable={false}>
      <PlaceSearch
        city={city}
        isCityFixed={isCityFixed}
        leadingRow={
          currentPlace && (
            <ListRow
              title="Rename or move this place"
              subtitle={currentPlace.placeName}
              icon="pencil"
              accent="primary"
              onPress={() => pinPlace(currentPlace.placeName, currentPlace)}
            />
          )
        }
        onCityChange={setCity}
        onSelect={selectPlace}
        onPin={pinPlace}
      />
    </Sheet>
  );
}

/** Chooses a place by search, on the map or at the user's location. Calls `onSelect`, then `onClose`. */
export function PlacePickerSheet({
  isOpen,
  ...props
}: PlacePickerProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <PlacePicker {...props} /> : null;
}
