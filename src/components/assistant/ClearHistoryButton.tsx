import { useState, type ReactElement } from 'react';

import { ConfirmDialog, IconButton } from '@/components/ui';
import { useClearChatHistory } from '@/hooks/assistant/useChatHistory';

export function ClearHistoryButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const clearHistory = useClearChatHistory();
  const closeDialog = (): void => setIsConfirming(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Clear history"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Clear history?"
        message="Your questions and the answers will be deleted. Places that you saved stay in your plans."
        confirmLabel="Clear"
        isDestructive
        isLoading={clearHistory.isPending}
        onConfirm={() => clearHistory.mutate(undefined, { onSettled: closeDialog })}
        onClose={closeDialog}
      />
    </>
  );
}
