import { zodResolver } from '@hookform/resolvers/zod';
import { TRIP_TITLE_MAX_LENGTH, tripTitleSchema, type Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/ui';
import { useRenameTrip } from '@/hooks/trips/useTripMutations';

const formSchema = z.object({ title: tripTitleSchema });

interface RenameTripSheetProps {
  trip: Trip;
  onClose: () => void;
}

/** Open while mounted, so that each opening starts from the saved title. */
export function RenameTripSheet({ trip, onClose }: RenameTripSheetProps): ReactElement {
  const renaming = useRenameTrip(trip.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: trip.title },
  });
  const submitForm = handleSubmit(({ title }) => renaming.mutate(title, { onSuccess: onClose }));

  return (
    <Sheet
      isOpen
      title="Rename trip"
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Save" isLoading={renaming.isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label="Trip name"
        characterLimit={TRIP_TITLE_MAX_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
