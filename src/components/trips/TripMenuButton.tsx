import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { ActionSheet, ConfirmDialog, IconButton, Sheet, type SheetAction } from '@/components/ui';
import {
  useDeleteTrip,
  useRenameTrip,
  useSetTripCover,
  useSetTripVisibility,
} from '@/hooks/trips/useTripMutations';

import { CoverPhotoList } from './CoverPhotoList';
import { RenameTripSheet } from './RenameTripSheet';

interface TripMenuButtonProps {
  trip: Trip;
  onSelectPhotos: () => void;
}

type Overlay = 'menu' | 'rename' | 'cover' | 'publish' | 'delete';

/** The owner's menu, with the sheets and dialogs that it opens. */
export function TripMenuButton({ trip, onSelectPhotos }: TripMenuButtonProps): ReactElement {
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const renaming = useRenameTrip(trip.id);
  const visibilityChange = useSetTripVisibility(trip.id);
  const coverChange = useSetTripCover();
  const deletion = useDeleteTrip(() => navigation.isFocused() && navigation.goBack());

  const visibilityAction: SheetAction =
    trip.visibility === 'public'
      ? {
          label: 'Make private',
          description: 'Only you will see it',
          icon: 'lock-closed-outline',
          onPress: () => visibilityChange.mutate('private'),
        }
      : {
          label: 'Make public',
          description: 'Show it on your profile and share its link',
          icon: 'earth-outline',
          onPress: () => setOverlay('publish'),
        };
  const photoActions: SheetAction[] = [
    {
      label: 'Select photos',
      description: 'Move, delete or change their city',
      icon: 'checkmark-circle-outline',
      onPress: onSelectPhotos,
    },
    { label: 'Change cover', icon: 'image-outline', onPress: () => setOverlay('cover') },
  ];
  const actions: SheetAction[] = [
    {
      label: 'Add photos',
      icon: 'images-outline',
      onPress: () => navigation.navigate('ImportPhotos', { tripId: trip.id }),
    },
    ...(trip.photoCount > 0 ? photoActions : []),
    { label: 'Rename', icon: 'text-outline', onPress: () => setOverlay('rename') },
    visibilityAction,
    {
      label: 'Delete trip',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        variant="overlay"
        icon="ellipsis-horizontal"
        label="Trip options"
        isLoading={visibilityChange.isPending || coverChange.isPending}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isOpen={overlay === 'menu'}
        title={trip.title}
        actions={actions}
        onClose={closeOverlay}
      />
      {overlay === 'rename' && (
        <RenameTripSheet
          title={trip.title}
          isSaving={renaming.isPending}
          onSubmit={(title) => renaming.mutate(title, { onSuccess: closeOverlay })}
          onClose={closeOverlay}
        />
      )}
      <Sheet
        isOpen={overlay === 'cover'}
        title="Choose a cover"
        size="full"
        isScrollable={false}
        onClose={closeOverlay}
      >
        <CoverPhotoList
          trip={trip}
          onSelect={(photo) => {
            closeOverlay();
            coverChange.mutate({ tripId: trip.id, photo });
          }}
        />
      </Sheet>
      <ConfirmDialog
        isOpen={overlay === 'publish'}
        title="Make this trip public?"
        message="Anyone on Wayleaf will be able to see its photos, dates, route and story."
        confirmLabel="Make public"
        isLoading={visibilityChange.isPending}
        onConfirm={() => visibilityChange.mutate('public', { onSettled: closeOverlay })}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        title="Delete this trip?"
        message="Its story is deleted and it no longer counts in your stats. Its photos are kept in Unassigned photos."
        confirmLabel="Delete"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(trip, { onSettled: closeOverlay })}
        onClose={closeOverlay}
      />
    </>
  );
}
