import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, ListRow } from '@/components/ui';
import { useFirstUnassignedPhoto } from '@/hooks/trips/useFirstUnassignedPhoto';

/** Renders nothing while every photo is in a trip. */
export function UnassignedPhotosCard(): ReactElement | null {
  const navigation = useNavigation();
  if (!useFirstUnassignedPhoto()) return null;
  return (
    <Card isPadded={false} className="mx-4 mt-3">
      <ListRow
        aria-label="Unassigned photos"
        title="Unassigned photos"
        subtitle="Put them into a trip or delete them"
        icon="albums-outline"
        accent="warning"
        onPress={() => navigation.navigate('UnassignedPhotos')}
      />
    </Card>
  );
}
