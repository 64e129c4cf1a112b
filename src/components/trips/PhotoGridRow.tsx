import type { Photo } from '@wayleaf/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui';

import { PHOTO_COLUMN_COUNT } from './photoRows';

function GridRow({ renderCell }: { renderCell: (index: number) => ReactNode }): ReactElement {
  return (
    <View className="flex-row gap-0.5 pb-0.5">
      {Array.from({ length: PHOTO_COLUMN_COUNT }, (_, index) => (
        <View key={index} className="flex-1">
          {renderCell(index)}
        </View>
      ))}
    </View>
  );
}

interface PhotoGridRowProps {
  photos: Photo[];
  renderPhoto: (photo: Photo) => ReactNode;
}

export function PhotoGridRow({ photos, renderPhoto }: PhotoGridRowProps): ReactElement {
  return <GridRow renderCell={(index) => index < photos.length && renderPhoto(photos[index])} />;
}

export function PhotoGridSkeleton(): ReactElement {
  const renderCell = (): ReactElement => <Skeleton shape="square" className="aspect-square" />;
  return (
    <>
      <Skeleton className="m-4 h-5 w-44" />
      <GridRow renderCell={renderCell} />
      <GridRow renderCell={renderCell} />
    </>
  );
}
