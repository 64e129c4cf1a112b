import { useNavigation } from '@react-navigation/native';
import {
  createStoryDraftSchema,
  DAY_STORY_MAX_LENGTH,
  getSavedStory,
  TRIP_STORY_MAX_LENGTH,
  WHOLE_TRIP,
  type StoryDraft,
  type StorySection,
  type Trip,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import {
  Banner,
  Button,
  ConfirmDialog,
  FormScreen,
  OfflineBanner,
  ScreenHeader,
  TextField,
} from '@/components/ui';
import { useSaveStories } from '@/hooks/trips/useTripMutations';

import { StorySectionPicker } from './StorySectionPicker';

interface StoryFormProps {
  trip: Trip;
  initialSection: StorySection;
  storedDraft: StoryDraft | null;
  onDraftChange: (draft: StoryDraft | null) => void;
}

/** Edits the stories of a trip and its days as one draft, which is stored on every change. */
export function StoryForm(props: StoryFormProps): ReactElement {
  const { trip, initialSection, storedDraft, onDraftChange } = props;
  const navigation = useNavigation();
  const [section, setSection] = useState(initialSection);
  const [draft, setDraft] = useState(storedDraft ?? {});
  const [isRestored, setIsRestored] = useState(storedDraft !== null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [errorText, setErrorText] = useState<string>();
  const saving = useSaveStories(trip.id, () => {
    onDraftChange(null);
    if (navigation.isFocused()) navigation.goBack();
  });
  const getText = (option: StorySection): string => draft[option] ?? getSavedStory(trip, option);
  const isWholeTrip = section === WHOLE_TRIP;

  function changeDraft(nextDraft: StoryDraft): void {
    setDraft(nextDraft);
    setErrorText(undefined);
    onDraftChange(Object.keys(nextDraft).length > 0 ? nextDraft : null);
  }

  function discardDraft(): void {
    changeDraft({});
    setIsRestored(false);
    setIsDiscarding(false);
  }

  function submitDraft(): void {
    const result = createStoryDraftSchema(trip).safeParse(draft);
    if (result.success) return saving.mutate(result.data);
    const [{ path, message }] = result.error.issues;
    setSection(String(path.at(0) ?? section));
    setErrorText(message);
  }

  return (
    <FormScreen
      header={
        <ScreenHeader title={trip.title} leading="close">
          <OfflineBanner message="Your draft is kept on this phone." />
        </ScreenHeader>
      }
      footer={<Button label="Save story" isLoading={saving.isPending} onPress={submitDraft} />}
    >
      {isRestored && (
        <Banner
          accent="primary"
          icon="document-text-outline"
          message="Your unsaved draft is back."
          action={{ label: 'Discard', onPress: () => setIsDiscarding(true) }}
        />
      )}
      <StorySectionPicker trip={trip} section={section} getText={getText} onChange={setSection} />
      <TextField
        label="Story"
        placeholder={
          isWholeTrip
            ? 'Why did you go, and what will you remember?'
            : 'What happened, who did you meet, what did you eat?'
        }
        hint="If you leave, your draft is kept on this phone."
        multiline
        shape="page"
        editable={!saving.isPending}
        characterLimit={isWholeTrip ? TRIP_STORY_MAX_LENGTH : DAY_STORY_MAX_LENGTH}
        error={errorText}
        value={getText(section)}
        onChangeText={(text) => changeDraft({ ...draft, [section]: text })}
      />
      <ConfirmDialog
        isOpen={isDiscarding}
        title="Discard this draft?"
        message="The story goes back to what you last saved."
        confirmLabel="Discard draft"
        isDestructive
        onConfirm={discardDraft}
        onClose={() => setIsDiscarding(false)}
      />
    </FormScreen>
  );
}
