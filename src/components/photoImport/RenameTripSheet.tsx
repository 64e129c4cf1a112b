import { zodResolver } from '@hookform/resolvers/zod';
import { TRIP_TITLE_MAX_LENGTH, tripTitleSchema } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/ui';

const formSchema = z.object({ title: tripTitleSchema });

interface RenameTripSheetProps {
  isOpen: boolean;
  title: string;
  onRename: (title: string) => void;
  onClose: () => void;
}

export function RenameTripSheet({
  isOpen,
  title,
  onRename,
  onClose,
}: RenameTripSheetProps): ReactElement {
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    values: { title },
  });

  function closeSheet(): void {
    reset();
    onClose();
  }

  const submitTitle = handleSubmit((values) => {
    onRename(values.title);
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Rename trip"
      hasUnsavedChanges={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="title"
        label="Trip name"
        characterLimit={TRIP_TITLE_MAX_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitTitle}
      />
      <Button label="Save name" onPress={submitTitle} />
    </Sheet>
  );
}
