import type { MediaVariant, Photo } from '@wayleaf/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui';

import { PHOTO_COLUMN_COUNT } from './photoRows';

/** A cell's aspect ratio, by the number of cells in its row. */
const ASPECT_RATIOS: Record<number, number> = { 1: 16 / 9, 2: 4 / 3, 3: 1 };

function GridRow({ cells }: { cells: ReactNode[] }): ReactElement {
  return (
    <View className="flex-row gap-0.5 pb-0.5">
      {cells.map((cell, index) => (
        <View key={index} className="flex-1" style={{ aspectRatio: ASPECT_RATIOS[cells.length] }}>
          {cell}
        </View>
      ))}
    </View>
  );
}

interface PhotoGridRowProps {
  photos: Photo[];
  renderPhoto: (photo: Photo, variant: MediaVariant) => ReactNode;
}

/** One to three photos that fill the row. A thumbnail is too small for the whole width. */
export function PhotoGridRow({ photos, renderPhoto }: PhotoGridRowProps): ReactElement {
  const variant = photos.length === 1 ? 'display' : 'thumbnail';
  return <GridRow cells={photos.map((photo) => renderPhoto(photo, variant))} />;
}

export function PhotoGridSkeleton(): ReactElement {
  const cells = Array(PHOTO_COLUMN_COUNT).fill(<Skeleton shape="square" className="flex-1" />);
  return (
    <>
      <Skeleton className="m-4 h-5 w-44" />
      <GridRow cells={cells} />
      <GridRow cells={cells} />
    </>
  );
}
