import { formatCityAndCountry, type CitySummary, type PickedPlace } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card, FieldError, Icon, IconDisc, Text } from '@/components/ui';
import type { InsightForm } from '@/hooks/compose/useInsightForm';

import { PlaceMinimap } from './PlaceMinimap';
import { PlacePickerSheet } from './PlacePickerSheet';

interface PlaceFieldProps {
  form: InsightForm;
  /** Where the search starts while no place is chosen. */
  suggestedCity: CitySummary | null;
}

export function PlaceField({ form, suggestedCity }: PlaceFieldProps): ReactElement {
  const { control, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'place' });
  const category = useWatch({ control, name: 'category' });
  const [isPicking, setIsPicking] = useState(false);
  const place = field.value;

  function selectPlace({
    category: placeCategory,
    insightId: _insightId,
    ...pickedPlace
  }: PickedPlace): void {
    // The opt-in was given for a visit to the previous city.
    if (pickedPlace.city.id !== place?.city.id) setValue('showsVisit', false);
    if (placeCategory && !category) setValue('category', placeCategory, { shouldValidate: true });
    field.onChange(pickedPlace);
  }

  return (
    <View className="gap-1.5">
      {place ? (
        <Card
          isPadded={false}
          aria-label={`Change place: ${place.placeName}, ${formatCityAndCountry(place.city)}`}
          className="flex-row items-center gap-3 pr-3.5"
          onPress={() => setIsPicking(true)}
        >
          <PlaceMinimap
            coordinate={place}
            category={category}
            className="min-h-[72px] w-[27%] self-stretch"
          />
          <View className="flex-1 py-2">
            <Text weight="semibold" numberOfLines={2}>
              {place.placeName}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {formatCityAndCountry(place.city)}
            </Text>
          </View>
          <Text variant="label" tone="primary" isCompact>
            Change
          </Text>
        </Card>
      ) : (
        <Card
          aria-label="Choose a place"
          className="flex-row items-center gap-3"
          onPress={() => setIsPicking(true)}
        >
          <IconDisc icon="location" accent={fieldState.error ? 'danger' : 'primary'} />
          <View className="flex-1">
            <Text weight="semibold">
              {suggestedCity ? `Where in ${suggestedCity.name}?` : 'Where is it?'}
            </Text>
            <Text variant="caption" tone="muted">
              Search, drop a pin or use your location
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Card>
      )}
      <FieldError
        message={fieldState.error?.message ?? form.formState.errors.place?.placeName?.message}
      />
      <PlacePickerSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        city={place?.city ?? suggestedCity}
        currentPlace={place}
        onSelect={selectPlace}
      />
    </View>
  );
}
