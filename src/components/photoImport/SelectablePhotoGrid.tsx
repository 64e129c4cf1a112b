import { FlashList } from '@shopify/flash-list';
import { formatQuantity, splitIntoChunks } from '@wayleaf/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SelectionMark, Text, Touchable } from '@/components/ui';
import { type PhotoIdSelection } from '@/hooks/photoImport/usePhotoIdSelection';

import { PhotoThumbnail } from './PhotoThumbnail';

const COLUMNS = [0, 1, 2, 3];

export interface GridPhoto {
  id: string;
  uri: string;
  fileName: string;
}

export interface PhotoSection {
  title: string;
  /** Replaces the photo count under the title. */
  detail?: string;
  photos: GridPhoto[];
  /** Shown under the section's photos. */
  footer?: ReactNode;
}

type GridRow = { key: string } & (
  { type: 'header' | 'footer'; section: PhotoSection } | { type: 'photos'; photos: GridPhoto[] }
);

function toRows(section: PhotoSection): GridRow[] {
  const firstId = section.photos[0].id;
  const rows: GridRow[] = [{ key: `header:${firstId}`, type: 'header', section }];
  for (const photos of splitIntoChunks(section.photos, COLUMNS.length)) {
    rows.push({ key: photos[0].id, type: 'photos', photos });
  }
  if (section.footer) rows.push({ key: `footer:${firstId}`, type: 'footer', section });
  return rows;
}

function SectionRow({
  section,
  selection,
}: {
  section: PhotoSection;
  selection: PhotoIdSelection;
}): ReactElement {
  const photoIds = section.photos.map(({ id }) => id);
  const isSelected = photoIds.every((id) => selection.selectedIds.has(id));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`Select all: ${section.title}`}
      onPress={() => selection.togglePhotos(photoIds)}
      className="min-h-11 flex-row items-center gap-2 px-4 pb-2 pt-4"
    >
      <View className="flex-1">
        <Text variant="headline">{section.title}</Text>
        <Text variant="caption" tone="muted">
          {section.detail ?? formatQuantity(photoIds.length, 'photo')}
        </Text>
      </View>
      <Text variant="label" tone="primary">
        {isSelected ? 'Selected' : 'Select all'}
      </Text>
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

function PhotoCell({
  photo,
  selection,
}: {
  photo: GridPhoto;
  selection: PhotoIdSelection;
}): ReactElement {
  const isSelected = selection.selectedIds.has(photo.id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={photo.fileName}
      onPress={() => selection.togglePhotos([photo.id])}
      className="flex-1"
    >
      <PhotoThumbnail uri={photo.uri} className="aspect-square rounded-lg">
        {isSelected && (
          <View className="absolute inset-0 items-end rounded-lg border-[3px] border-primary p-0.5">
            <SelectionMark isSelected />
          </View>
        )}
      </PhotoThumbnail>
    </Touchable>
  );
}

interface SelectablePhotoGridProps {
  sections: PhotoSection[];
  selection: PhotoIdSelection;
  header?: ReactElement;
}

/** Photos in sections. A section's heading selects all of its photos. */
export function SelectablePhotoGrid({
  sections,
  selection,
  header,
}: SelectablePhotoGridProps): ReactElement {
  const rows = useMemo(() => sections.flatMap(toRows), [sections]);

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === 'photos') {
      return (
        <View className="flex-row gap-1 px-4 pb-1">
          {COLUMNS.map((column) =>
            column < row.photos.length ? (
              <PhotoCell key={column} photo={row.photos[column]} selection={selection} />
            ) : (
              <View key={column} className="flex-1" />
            ),
          )}
        </View>
      );
    }
    if (row.type === 'footer') return <View className="px-4 py-2">{row.section.footer}</View>;
    return <SectionRow section={row.section} selection={selection} />;
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      extraData={selection.selectedIds}
      ListHeaderComponent={header}
      ListFooterComponent={<View className="h-4" />}
    />
  );
}
