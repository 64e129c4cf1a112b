import { formatQuantity, type Photo } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { useDeletePhotos } from '@/hooks/trips/usePhotoMutations';

interface DeletePhotosDialogProps {
  isOpen: boolean;
  photos: Photo[];
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeletePhotosDialog(props: DeletePhotosDialogProps): ReactElement {
  const { isOpen, photos, onDeleted, onClose } = props;
  const deletion = useDeletePhotos();
  const photoCountText = formatQuantity(photos.length, 'photo');
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={`Delete ${photoCountText}?`}
      message="This removes Wayleaf's copy for good. Your phone's library isn't changed."
      confirmLabel={`Delete ${photoCountText}`}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate(photos, { onSuccess: onDeleted, onSettled: onClose })}
      onClose={onClose}
    />
  );
}
