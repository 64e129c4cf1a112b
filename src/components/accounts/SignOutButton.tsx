import { formatQuantity } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog, type ButtonProps } from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { useAbandonUploads } from '@/hooks/media/useAbandonUploads';
import { usePendingUploadCount } from '@/hooks/media/useUploadQueue';

function getSignOutMessage(pendingUploadCount: number): string {
  if (pendingUploadCount === 0) {
    return 'Your trips stay in your account. Drafts and offline copies are removed from this phone.';
  }
  return `Still waiting to upload: ${formatQuantity(pendingUploadCount, 'photo')}. If you sign out now, you'll have to import what's left again.`;
}

export function SignOutButton(props: Pick<ButtonProps, 'variant' | 'size'>): ReactElement {
  const signOut = useSignOut();
  const queuedCount = usePendingUploadCount();
  const abandonment = useAbandonUploads(signOut);
  const [isConfirming, setIsConfirming] = useState(false);
  // The queue is empty from the confirmation on, and the dialog keeps its text until it closes.
  const [abandonedCount, setAbandonedCount] = useState(0);
  const pendingUploadCount = abandonedCount || queuedCount;
  const hasPendingUploads = pendingUploadCount > 0;

  function handleConfirm(): void {
    setAbandonedCount(queuedCount);
    abandonment.mutate();
  }

  return (
    <>
      <Button label="Sign out" variant="outline" onPress={() => setIsConfirming(true)} {...props} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={hasPendingUploads ? "Uploads haven't finished" : 'Sign out of Wayleaf?'}
        message={getSignOutMessage(pendingUploadCount)}
        confirmLabel={hasPendingUploads ? 'Sign out anyway' : 'Yes, sign out'}
        isDestructive={hasPendingUploads}
        isLoading={abandonment.isPending}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(abandonment.isPending)}
      />
    </>
  );
}
