import { zodResolver } from '@hookform/resolvers/zod';
import { PHOTO_CAPTION_MAX_LENGTH, photoCaptionSchema, type Photo } from '@wayleaf/domain';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField } from '@/components/ui';
import { useStoredValue } from '@/hooks/common/useStoredValue';
import { useSaveCaption } from '@/hooks/trips/usePhotoMutations';

const formSchema = z.object({ caption: photoCaptionSchema });

interface CaptionFormProps {
  photo: Photo;
  /** Focuses the field when it becomes true. */
  shouldFocus: boolean;
  onSaved: () => void;
}

interface DraftProps {
  draft: string | null;
  onDraftChange: (draft: string | null) => void;
}

function CaptionFields(props: CaptionFormProps & DraftProps): ReactElement {
  const { photo, shouldFocus, draft, onDraftChange, onSaved } = props;
  const { control, handleSubmit, setFocus, subscribe } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { caption: draft ?? photo.caption },
  });
  const saving = useSaveCaption(photo, () => {
    onDraftChange(null);
    onSaved();
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onDraftChange(values.caption),
      }),
    [subscribe, onDraftChange],
  );
  useEffect(() => {
    if (shouldFocus) setFocus('caption');
  }, [shouldFocus, setFocus]);

  return (
    <>
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        isLabelHidden
        placeholder="What's the story behind this photo?"
        multiline
        characterLimit={PHOTO_CAPTION_MAX_LENGTH}
      />
      <Button
        label="Save caption"
        isLoading={saving.isPending}
        onPress={handleSubmit(({ caption }) => saving.mutate(caption))}
      />
    </>
  );
}

/** Unsaved text is stored on the device and returns when the form opens again. */
export function CaptionForm(props: CaptionFormProps): ReactElement | null {
  const { value, isLoading, setValue } = useStoredValue<string>(`captionDraft:${props.photo.id}`);
  return isLoading ? null : <CaptionFields {...props} draft={value} onDraftChange={setValue} />;
}
