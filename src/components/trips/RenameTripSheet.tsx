import { zodResolver } from '@hookform/resolvers/zod';
import { TRIP_TITLE_MAX_LENGTH, tripTitleSchema } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/ui';

const formSchema = z.object({ title: tripTitleSchema });

interface RenameTripSheetProps {
  title: string;
  isSaving?: boolean;
  /** The caller closes the sheet, so that a failed save keeps the typed text. */
  onSubmit: (title: string) => void;
  onClose: () => void;
}

/** Open while mounted, so that each opening starts from `title`. */
export function RenameTripSheet({
  title,
  isSaving,
  onSubmit,
  onClose,
}: RenameTripSheetProps): ReactElement {
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title },
  });
  const submitForm = handleSubmit((values) => onSubmit(values.title));

  return (
    <Sheet
      isOpen
      title="Rename trip"
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Save name" isLoading={isSaving} onPress={submitForm} />}
      onOpened={() => setFocus('title')}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label="Trip name"
        characterLimit={TRIP_TITLE_MAX_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
