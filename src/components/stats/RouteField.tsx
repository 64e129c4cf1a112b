import { getCountryFlag, getCountryName, toCitySummary, type CitySummary } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { CityPickerSheet } from '@/components/geo/CityPickerSheet';
import { RouteSketch } from '@/components/geo/RouteSketch';
import { WorldOverview } from '@/components/geo/WorldOverview';
import { Button, Field, IconButton, ListRow, NumberDisc, showToast } from '@/components/ui';

interface RouteFieldProps {
  cities: CitySummary[];
  onChange: (cities: CitySummary[]) => void;
  error?: string;
}

/** The cities of a trip in visiting order, under a sketch of the route. */
export function RouteField({ cities, onChange, error }: RouteFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function appendCity(city: CitySummary): void {
    if (cities.at(-1)?.id === city.id) showToast(`${city.name} is already the last stop`);
    else onChange([...cities, toCitySummary(city)]);
  }

  function moveCityEarlier(index: number): void {
    const [before, after] = [cities.slice(0, index - 1), cities.slice(index + 1)];
    onChange([...before, cities[index], cities[index - 1], ...after]);
  }

  return (
    <>
      {cities.length > 0 ? (
        <RouteSketch stops={cities.map((city) => ({ ...city, label: city.name }))} height={170} />
      ) : (
        <View aria-hidden className="overflow-hidden rounded-2xl bg-map-overview py-1.5">
          <WorldOverview countryCodes={[]} cities={cities} />
        </View>
      )}
      <Field label="Cities, in the order you visited" error={error}>
        {cities.map(({ id, name, countryCode }, index) => (
          <ListRow
            key={`${index}-${id}`}
            isPadded={false}
            leading={<NumberDisc value={index + 1} />}
            title={name}
            subtitle={`${getCountryFlag(countryCode)} ${getCountryName(countryCode)}`}
            trailing={
              <View className="flex-row">
                {index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    tone="muted"
                    label={`Move ${name} earlier`}
                    onPress={() => moveCityEarlier(index)}
                  />
                )}
                <IconButton
                  icon="close"
                  tone="muted"
                  label={`Remove ${name}`}
                  onPress={() => onChange(cities.filter((_, other) => other !== index))}
                />
              </View>
            }
          />
        ))}
        <Button
          variant="tinted"
          size="medium"
          icon="add"
          label={cities.length > 0 ? 'Add the next city' : 'Add a city'}
          onPress={openPicker}
        />
      </Field>
      <CityPickerSheet
        isOpen={isPickerOpen}
        title="Where did you go?"
        onSelect={appendCity}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
