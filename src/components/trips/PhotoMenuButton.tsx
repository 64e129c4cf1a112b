import type { Photo } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import { useSetTripCover } from '@/hooks/trips/useTripMutations';

import { DeletePhotosDialog } from './DeletePhotosDialog';

export function PhotoMenuButton({ photo }: { photo: Photo }): ReactElement {
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const coverChange = useSetTripCover();
  const { tripId } = photo;

  const coverActions: SheetAction[] = tripId
    ? [
        {
          label: 'Use as cover',
          icon: 'image-outline',
          onPress: () => coverChange.mutate({ tripId, photo }),
        },
      ]
    : [];
  const deleteAction: SheetAction = {
    label: 'Delete photo',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => setOverlay('delete'),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Photo options"
        isLoading={coverChange.isPending}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isOpen={overlay === 'menu'}
        title="This photo"
        actions={[...coverActions, deleteAction]}
        onClose={closeOverlay}
      />
      <DeletePhotosDialog isOpen={overlay === 'delete'} photos={[photo]} onClose={closeOverlay} />
    </>
  );
}
