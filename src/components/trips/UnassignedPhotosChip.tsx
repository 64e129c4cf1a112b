import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui';
import { useFirstUnassignedPhoto } from '@/hooks/trips/useFirstUnassignedPhoto';

/** Renders nothing while every photo is in a trip. */
export function UnassignedPhotosChip(): ReactElement | null {
  const navigation = useNavigation();
  if (!useFirstUnassignedPhoto()) return null;
  return (
    <Chip
      variant="tinted"
      icon="albums-outline"
      label="Unassigned photos"
      onPress={() => navigation.navigate('UnassignedPhotos')}
    />
  );
}
