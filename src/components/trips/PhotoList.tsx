import { useNavigation } from '@react-navigation/native';
import type { MediaVariant, Photo, Trip } from '@wayleaf/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { PagedList } from '@/components/ui';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';
import type { PhotoSelection } from '@/hooks/trips/usePhotoSelection';

import { DayHeading } from './DayHeading';
import { PhotoCell } from './PhotoCell';
import { PhotoGridRow, PhotoGridSkeleton } from './PhotoGridRow';
import { buildPhotoRows, type PhotoRow } from './photoRows';
import { PhotoSelectionBar } from './PhotoSelectionBar';

interface PhotoListProps {
  query: PagedQuery<Photo>;
  /** Undefined for unassigned photos. */
  trip?: Trip;
  /** Undefined when the viewer is not the owner. */
  selection?: PhotoSelection;
  header?: ReactNode;
  empty: ReactNode;
  hasBanner?: boolean;
}

/** A virtualised, paged grid of photos under day headings. */
export function PhotoList({ query, trip, selection, ...listProps }: PhotoListProps): ReactElement {
  const navigation = useNavigation();
  const { data: photos, hasNextPage } = query;
  const dayStories = trip?.dayStories;
  const rows = useMemo(
    () =>
      photos && buildPhotoRows(photos, { storyDates: Object.keys(dayStories ?? {}), hasNextPage }),
    [photos, dayStories, hasNextPage],
  );

  function handlePhotoPress(photo: Photo): void {
    const { id: photoId, ownerId, tripId } = photo;
    if (selection?.isActive) selection.togglePhotos([photo]);
    else navigation.navigate('PhotoViewer', { ownerId, tripId, photoId });
  }

  const renderPhoto = (photo: Photo, variant: MediaVariant): ReactElement => (
    <PhotoCell
      variant={variant}
      photo={photo}
      isSelected={selection?.isActive ? selection.selectedIds.has(photo.id) : undefined}
      onPress={() => handlePhotoPress(photo)}
      onLongPress={selection && (() => selection.togglePhotos([photo]))}
    />
  );

  return (
    <>
      <PagedList<PhotoRow>
        query={query}
        items={rows}
        getItemType={(row) => row.type}
        skeleton={<PhotoGridSkeleton />}
        renderItem={({ item: row }) =>
          row.type === 'day' ? (
            <DayHeading day={row.day} trip={trip} selection={selection} />
          ) : (
            <PhotoGridRow photos={row.photos} renderPhoto={renderPhoto} />
          )
        }
        {...listProps}
      />
      {selection?.isActive && <PhotoSelectionBar selection={selection} trip={trip} />}
    </>
  );
}
