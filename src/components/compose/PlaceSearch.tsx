import {
  INSIGHT_PLACE_NAME_MAX_LENGTH,
  type CitySummary,
  type Coordinate,
  type PickedPlace,
} from '@wayleaf/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip, ListRow, OfflineBanner, SearchField } from '@/components/ui';

import { CityMatches } from './CityMatches';
import { CityPlaceResults } from './CityPlaceResults';
import { CurrentLocationRow } from './CurrentLocationRow';

interface PlaceSearchProps {
  city: CitySummary | null;
  isCityFixed: boolean;
  /** Shown above the other actions. */
  leadingRow: ReactNode;
  onCityChange: (city: CitySummary | null) => void;
  onSelect: (place: PickedPlace) => void;
  /** `placeName` is the typed text. `coordinate` is the user's location, if they chose that. */
  onPin: (placeName: string, coordinate?: Coordinate) => void;
}

export function PlaceSearch({
  city,
  isCityFixed,
  leadingRow,
  onCityChange,
  onSelect,
  onPin,
}: PlaceSearchProps): ReactElement {
  const [text, setText] = useState('');
  const { bottom } = useSafeAreaInsets();
  const placeName = text.trim();

  function selectCity(selectedCity: CitySummary): void {
    setText('');
    onCityChange(selectedCity);
  }

  return (
    <>
      <SearchField
        label="Search places"
        placeholder={city ? `Search places in ${city.name}` : 'Which city is it in?'}
        value={text}
        onChangeText={setText}
        maxLength={INSIGHT_PLACE_NAME_MAX_LENGTH}
        className="mx-4 mb-2"
      />
      <OfflineBanner message="You can still pin a place." />
      <ScrollView
        // A new list starts at the top when the city changes.
        key={city?.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + 16 }}
      >
        {city && !isCityFixed && (
          <Chip
            label={city.name}
            aria-label={`Change city: ${city.name}`}
            variant="tinted"
            icon="location-outline"
            trailingIcon="close"
            className="mx-4 self-start"
            onPress={() => onCityChange(null)}
          />
        )}
        {!placeName && leadingRow}
        <CurrentLocationRow onLocated={(coordinate) => onPin(placeName, coordinate)} />
        <ListRow
          title="Pick on the map"
          subtitle={placeName && `Add “${placeName}” as a new place`}
          icon="map"
          accent="primary"
          onPress={() => onPin(placeName)}
        />
        {city && <CityPlaceResults city={city} text={text} onSelect={onSelect} />}
        {!isCityFixed && <CityMatches text={text} hasCity={!!city} onSelect={selectCity} />}
      </ScrollView>
    </>
  );
}
