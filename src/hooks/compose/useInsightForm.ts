import { zodResolver } from '@hookform/resolvers/zod';
import {
  hasDraftChanges,
  insightFormSchema,
  type InsightDraft,
  type InsightFormValues,
  type ValidInsightForm,
} from '@wayleaf/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { playHaptic } from '@/components/ui';
import { getErrorCode } from '@/services/common/errors';

import { useDraftMedia, type DraftMediaEditor } from './useDraftMedia';
import { usePublishDraft } from './usePublishDraft';
import type { DraftStore } from './useStoredDraft';

export type InsightForm = UseFormReturn<InsightFormValues, unknown, ValidInsightForm>;

export interface InsightFormOptions {
  /** The content without the user's changes: the stored insight, or the prefilled fields. */
  baseline: InsightDraft;
  draftStore: DraftStore;
  isEditing: boolean;
}

interface InsightFormState {
  form: InsightForm;
  mediaEditor: DraftMediaEditor;
  isRestored: boolean;
  hasChanges: boolean;
  isPublishing: boolean;
  publishError: Error | null;
  submitForm: (onPublished: (insightId: string) => void) => void;
  deleteDraft: () => void;
}

/** Starts from the stored draft if there is one, and stores every change. */
export function useInsightForm(options: InsightFormOptions): InsightFormState {
  const { draftStore, isEditing } = options;
  const { setStoredDraft } = draftStore;
  const [baseline] = useState(options.baseline);
  const [initialDraft] = useState(draftStore.storedDraft ?? baseline);
  const { insightId } = initialDraft;
  const form = useForm({
    resolver: zodResolver(insightFormSchema),
    defaultValues: initialDraft.values,
  });
  const values = useWatch({ control: form.control }) as InsightFormValues;
  const mediaEditor = useDraftMedia(initialDraft.media);
  const { media } = mediaEditor;
  const draft = useMemo(() => ({ insightId, values, media }), [insightId, values, media]);
  const hasChanges = hasDraftChanges(draft, baseline);

  // The screen still renders during its exit transition, which must not store the draft again.
  const isDeleted = useRef(false);
  useEffect(() => {
    if (!isDeleted.current) setStoredDraft(hasChanges ? draft : null);
  }, [draft, hasChanges, setStoredDraft]);

  function deleteDraft(): void {
    isDeleted.current = true;
    draftStore.deleteDraft(media);
  }

  const publication = usePublishDraft({
    insightId,
    mediaEditor,
    successMessage: isEditing ? 'Changes saved' : 'Your insight is posted',
    onPublished: deleteDraft,
  });

  // A second tap can arrive before `isPending` has rendered.
  const isSubmitted = useRef(false);
  function submitForm(onPublished: (insightId: string) => void): void {
    void form.handleSubmit(
      (validValues) => {
        if (isSubmitted.current) return;
        isSubmitted.current = true;
        Keyboard.dismiss();
        publication.mutate(validValues, {
          onSuccess: () => onPublished(insightId),
          onError: () => (isSubmitted.current = false),
        });
      },
      () => playHaptic('warning'),
    )();
  }

  const isUploadErrorResolved =
    getErrorCode(publication.error) === 'media/not-uploaded' &&
    !media.some(({ mediaId }) => mediaEditor.uploads[mediaId]?.status === 'failed');

  return {
    form,
    mediaEditor,
    isRestored: initialDraft !== baseline,
    hasChanges,
    isPublishing: publication.isPending,
    publishError: isUploadErrorResolved ? null : publication.error,
    submitForm,
    deleteDraft,
  };
}
