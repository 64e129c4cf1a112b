import { INSIGHT_TITLE_MAX_LENGTH, type CitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SubmitError } from '@/components/accounts/SubmitError';
import {
  ActionSheet,
  Banner,
  Button,
  FieldError,
  FormScreen,
  FormTextField,
  OfflineBanner,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useInsightForm, type InsightFormOptions } from '@/hooks/compose/useInsightForm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';

import { CategoryField } from './CategoryField';
import { ComposeHeader } from './ComposeHeader';
import { MediaField } from './MediaField';
import { PlaceField } from './PlaceField';
import { RatingField } from './RatingField';
import { StoryField } from './StoryField';
import { VisitField } from './VisitField';

interface InsightComposerProps extends InsightFormOptions {
  suggestedCity?: CitySummary;
  onPublished: (insightId: string) => void;
}

export function InsightComposer({
  suggestedCity,
  onPublished,
  ...options
}: InsightComposerProps): ReactElement {
  const { isEditing } = options;
  const { form, mediaEditor, ...state } = useInsightForm(options);
  const { discardDialogProps: leavePrompt, allowLeaving } = useDiscardGuard(state.hasChanges);
  const isOnline = useIsOnline();
  const { errors } = form.formState;

  function submitForm(): void {
    state.submitForm((insightId) => {
      allowLeaving();
      onPublished(insightId);
    });
  }

  function discardDraft(): void {
    state.deleteDraft();
    leavePrompt.onConfirm();
  }

  return (
    <FormScreen
      header={
        <>
          <ComposeHeader isEditing={isEditing} />
          <OfflineBanner message="Your draft is kept on this phone." />
        </>
      }
      footer={
        <>
          {/* These two fields take no focus, so their errors may be scrolled out of view. */}
          {(errors.place || errors.category) && (
            <FieldError message={`Add the ${errors.place ? 'place' : 'category'} above to post.`} />
          )}
          <SubmitError error={state.publishError} onRetry={submitForm} />
          <Button
            label={isEditing ? 'Save changes' : 'Post'}
            isLoading={state.isPublishing}
            isDisabled={mediaEditor.isAdding}
            onPress={submitForm}
          />
        </>
      }
    >
      <View pointerEvents={state.isPublishing ? 'none' : 'auto'} className="-mt-3 gap-3.5">
        {state.isRestored && isOnline && (
          <Banner
            accent="primary"
            icon="document-text-outline"
            message={isEditing ? 'Your unsaved changes are back.' : 'Your draft is back.'}
          />
        )}
        <MediaField editor={mediaEditor} />
        <PlaceField form={form} suggestedCity={suggestedCity ?? null} />
        <CategoryField form={form} />
        <FormTextField
          control={form.control}
          name="title"
          label="Title"
          placeholder="Your tip in one line"
          characterLimit={INSIGHT_TITLE_MAX_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <StoryField form={form} />
        <RatingField form={form} />
        <VisitField form={form} />
      </View>
      <ActionSheet
        isOpen={leavePrompt.isOpen}
        onClose={leavePrompt.onClose}
        title="Keep this for later?"
        actions={[
          {
            label: 'Save draft',
            description: 'It stays on this phone until you come back.',
            icon: 'document-text-outline',
            accent: 'primary',
            onPress: leavePrompt.onConfirm,
          },
          {
            label: isEditing ? 'Discard changes' : 'Discard draft',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: discardDraft,
          },
        ]}
      />
    </FormScreen>
  );
}
