import { formatQuantity } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog, type ButtonProps } from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { usePendingUploadCount } from '@/hooks/media/useUploadQueue';

function getSignOutMessage(pendingUploadCount: number): string {
  if (pendingUploadCount === 0) {
    return 'Your trips stay in your account. Drafts and offline copies are removed from this phone.';
  }
  return `Still waiting to upload: ${formatQuantity(pendingUploadCount, 'photo')}. If you sign out now, you'll have to import what's left again.`;
}

export function SignOutButton(props: Pick<ButtonProps, 'variant' | 'size'>): ReactElement {
  const signOut = useSignOut();
  const pendingUploadCount = usePendingUploadCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPendingUploads = pendingUploadCount > 0;
  return (
    <>
      <Button label="Sign out" variant="outline" onPress={() => setIsConfirming(true)} {...props} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={hasPendingUploads ? "Uploads haven't finished" : 'Sign out of Wayleaf?'}
        message={getSignOutMessage(pendingUploadCount)}
        confirmLabel={hasPendingUploads ? 'Sign out anyway' : 'Yes, sign out'}
        isDestructive={hasPendingUploads}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
