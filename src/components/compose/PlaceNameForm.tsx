import {
  formatCityAndCountry,
  INSIGHT_PLACE_NAME_MAX_LENGTH,
  namedPlaceSchema,
  type CitySummary,
  type Coordinate,
  type NamedPlace,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { Button, SelectField, TextField } from '@/components/ui';

import { PlaceMinimap } from './PlaceMinimap';

interface PlaceNameFormProps {
  coordinate: Coordinate;
  placeName: string;
  city: CitySummary | null;
  isCityLoading: boolean;
  /** Omit to hide the city field. */
  onCityPress?: () => void;
  onPlaceNameChange: (placeName: string) => void;
  onMovePin: () => void;
  onSubmit: (place: NamedPlace) => void;
}

export function PlaceNameForm({
  coordinate,
  placeName,
  city,
  isCityLoading,
  onCityPress,
  onPlaceNameChange,
  onMovePin,
  onSubmit,
}: PlaceNameFormProps): ReactElement {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { data: place, error } = namedPlaceSchema.safeParse({ ...coordinate, placeName, city });
  const getFieldError = (field: keyof NamedPlace): string | undefined =>
    hasSubmitted ? error?.issues.find(({ path }) => path[0] === field)?.message : undefined;

  function submitPlace(): void {
    setHasSubmitted(true);
    if (place) onSubmit(place);
  }

  return (
    <>
      <PlaceMinimap coordinate={coordinate} category={null} className="h-28 rounded-2xl" />
      <TextField
        label="Place name"
        placeholder="What is it called?"
        value={placeName}
        onChangeText={onPlaceNameChange}
        characterLimit={INSIGHT_PLACE_NAME_MAX_LENGTH}
        error={getFieldError('placeName')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitPlace}
      />
      {onCityPress && (
        <SelectField
          label="City"
          icon="location-outline"
          value={city && formatCityAndCountry(city)}
          placeholder={isCityLoading ? 'Finding the city…' : 'Choose the nearest city'}
          error={isCityLoading ? undefined : getFieldError('city')}
          onPress={onCityPress}
        />
      )}
      <Button label="Use this place" isLoading={isCityLoading} onPress={submitPlace} />
      <Button label="Move the pin" variant="text" size="medium" onPress={onMovePin} />
    </>
  );
}
