import { formatCityLocation, type City, type CitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';

import { FlagDisc } from './FlagDisc';

interface CityRowProps {
  city: City | CitySummary;
  onPress: () => void;
  isPadded?: boolean;
}

export function CityRow({ city, onPress, isPadded }: CityRowProps): ReactElement {
  const location = formatCityLocation(city);
  return (
    <ListRow
      title={city.name}
      subtitle={location}
      aria-label={`${city.name}, ${location}`}
      leading={<FlagDisc countryCode={city.countryCode} />}
      hasChevron={false}
      isPadded={isPadded}
      onPress={onPress}
    />
  );
}
