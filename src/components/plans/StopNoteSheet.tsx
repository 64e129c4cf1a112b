import { zodResolver } from '@hookform/resolvers/zod';
import {
  PLAN_NOTE_MAX_LENGTH,
  planNoteSchema,
  setPlanItemNote,
  type PlanItem,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/ui';
import { useEditPlanItems } from '@/hooks/plans/useEditPlanItems';

const noteFormSchema = z.object({ note: planNoteSchema });

interface StopNoteSheetProps {
  item: PlanItem;
  onClose: () => void;
}

/** Stays open until the save has succeeded, so that a failure keeps the typed text. */
export function StopNoteSheet({ item, onClose }: StopNoteSheetProps): ReactElement {
  const editPlan = useEditPlanItems();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: item.note ?? '' },
  });
  const saveNote = handleSubmit(({ note }) =>
    editPlan.mutate(
      { planId: item.planId, editItems: (items) => setPlanItemNote(items, item.id, note) },
      { onSuccess: onClose },
    ),
  );
  return (
    <Sheet isOpen onClose={onClose} title={item.placeName} hasUnsavedChanges={formState.isDirty}>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="When to go, what to order, a booking number"
        characterLimit={PLAN_NOTE_MAX_LENGTH}
        multiline
      />
      <Button label="Save note" isLoading={editPlan.isPending} onPress={() => void saveNote()} />
    </Sheet>
  );
}
