import { useState, type ReactElement } from 'react';

import { ReauthenticateSheet } from '@/components/accounts/ReauthenticateSheet';
import { SubmitError } from '@/components/accounts/SubmitError';
import { Button, ConfirmDialog, type ButtonProps } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/accountData/useDeleteAccount';

interface DeleteAccountButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'size'> {
  confirmationMessage: string;
}

/** Deletes the account after a new sign-in and a confirmation. */
export function DeleteAccountButton({
  confirmationMessage,
  ...buttonProps
}: DeleteAccountButtonProps): ReactElement {
  const [step, setStep] = useState<'reauthenticate' | 'confirm' | null>(null);
  const { mutate, error, isPending } = useDeleteAccount();
  const startDeletion = (): void => setStep('reauthenticate');
  const closeStep = (): void => setStep(null);

  return (
    <>
      <SubmitError error={error} onRetry={startDeletion} />
      <Button isLoading={isPending} onPress={startDeletion} {...buttonProps} />
      <ReauthenticateSheet
        isOpen={step === 'reauthenticate'}
        onClose={() => setStep((current) => (current === 'reauthenticate' ? null : current))}
        onConfirmed={() => setStep('confirm')}
      />
      <ConfirmDialog
        isOpen={step === 'confirm'}
        title="Delete your account for good?"
        message={confirmationMessage}
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        onConfirm={() => {
          closeStep();
          mutate();
        }}
        onClose={closeStep}
      />
    </>
  );
}
