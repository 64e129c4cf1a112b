import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DISCARD_PROMPT, type ConfirmDialogProps } from '@/components/ui/ConfirmDialog';

interface DiscardGuard {
  discardDialogProps: ConfirmDialogProps;
  /** Call before navigating after a save, when `hasUnsavedChanges` has not rendered as false yet. */
  allowLeaving: () => void;
}

/** Asks before a back button, a swipe or Android back removes a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardDialogProps: {
      ...DISCARD_PROMPT,
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      },
    },
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
