import type { ReactElement } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

export interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: "What you've entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <Dialog title={title} onClose={onClose}>
      <Text tone="body" className="mb-3">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="neutral" onPress={onClose} />
    </Dialog>
  );
}
