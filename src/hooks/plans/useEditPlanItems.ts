import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { playHaptic, showErrorToast, showToast } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';

import { applyItemEdit, type ItemEdit } from './applyItemEdit';

export interface ItemEditRequest {
  planId: string;
  editItems: ItemEdit;
  /** Shown with Undo. Omit it for an edit whose result is plain to see, such as a drag. */
  successText?: string;
}

export function useEditPlanItems(): UseMutationResult<ItemEdit, Error, ItemEditRequest> {
  const { backend } = useDependencies();
  const { uid: ownerId } = useAccount();
  const queryClient = useQueryClient();
  const applyEdit = (planId: string, editItems: ItemEdit): Promise<ItemEdit> =>
    applyItemEdit(backend, queryClient, { ownerId, planId }, editItems);

  return useMutation({
    mutationFn: ({ planId, editItems }: ItemEditRequest) => applyEdit(planId, editItems),
    onSuccess(revertEdit, { planId, successText }) {
      if (!successText) return;
      const undoEdit = (): void => void applyEdit(planId, revertEdit).catch(showErrorToast);
      playHaptic('success');
      showToast(successText, { action: { label: 'Undo', onPress: undoEdit } });
    },
    onError: (error) => showErrorToast(error),
  });
}
