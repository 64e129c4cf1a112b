import type { Coordinate } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { ListRow, Spinner } from '@/components/ui';
import { useUserLocation } from '@/hooks/geo/useUserLocation';

interface CurrentLocationRowProps {
  onLocated: (coordinate: Coordinate) => void;
}

export function CurrentLocationRow({ onLocated }: CurrentLocationRowProps): ReactElement {
  const { permission, isRefused, isLocating, locate, openSettings } = useUserLocation();
  const isBlocked = permission === 'blocked';
  const refusalText = `Location access is off. Tap to ${isBlocked ? 'open Settings' : 'allow it'}.`;
  return (
    <ListRow
      title="Use current location"
      subtitle={isRefused ? refusalText : undefined}
      icon="locate"
      accent={isRefused ? 'neutral' : 'primary'}
      trailing={isLocating && <Spinner label="Finding your location" />}
      onPress={isBlocked ? openSettings : () => locate(onLocated)}
    />
  );
}
