import { MAX_CITY_QUERY_LENGTH, type City, type CitySummary } from '@wayleaf/domain';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, ErrorState, ListSkeleton, SearchField, Sheet, Text } from '@/components/ui';
import { useCitySearch } from '@/hooks/geo/useCitySearch';

import { CityRow } from './CityRow';
import { GeoNamesCredit } from './GeoNamesCredit';

interface CityListProps<Suggestion> {
  onSelect: (city: City | NoInfer<Suggestion>) => void;
  /** Shown until the user types. */
  suggestions?: readonly Suggestion[];
  suggestionsTitle?: string;
}

interface CityPickerSheetProps<Suggestion> extends CityListProps<Suggestion> {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
}

function CityResults<Suggestion extends CitySummary>({
  text,
  onSelect,
  suggestions = [],
  suggestionsTitle = 'Suggestions',
}: CityListProps<Suggestion> & { text: string }): ReactElement {
  const { cities, isActive, isSearching, error, retry } = useCitySearch(text);
  const renderRow = (city: City | Suggestion): ReactElement => (
    <CityRow key={city.id} city={city} onPress={() => onSelect(city)} />
  );

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (cities.length > 0) return <View aria-busy={isSearching}>{cities.map(renderRow)}</View>;
  if (isSearching) return <ListSkeleton rowCount={5} />;
  if (isActive) {
    return (
      <EmptyState
        icon="search-outline"
        title="No cities found"
        message="Check the spelling, or try the nearest larger town."
      />
    );
  }
  if (suggestions.length === 0) {
    return (
      <EmptyState
        icon="earth-outline"
        title="Find any city or town"
        message="Type its name in any language. Add the country to narrow it down."
      />
    );
  }
  return (
    <View>
      <Text role="heading" variant="label" tone="muted" className="px-4 py-2">
        {suggestionsTitle}
      </Text>
      {suggestions.map(renderRow)}
    </View>
  );
}

function CityPicker<Suggestion extends CitySummary>({
  inputRef,
  ...listProps
}: CityListProps<Suggestion> & { inputRef: Ref<TextInput> }): ReactElement {
  const [text, setText] = useState('');
  const { bottom } = useSafeAreaInsets();

  return (
    <>
      <SearchField
        ref={inputRef}
        label="Search cities"
        value={text}
        onChangeText={setText}
        maxLength={MAX_CITY_QUERY_LENGTH}
        className="mx-4 mb-2"
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <CityResults {...listProps} text={text} />
        <GeoNamesCredit />
      </ScrollView>
    </>
  );
}

export function CityPickerSheet<Suggestion extends CitySummary = City>({
  isOpen,
  onClose,
  onSelect,
  title = 'Choose a city',
  ...listProps
}: CityPickerSheetProps<Suggestion>): ReactElement {
  const inputRef = useRef<TextInput>(null);

  // Focusing a field that is still off screen scrolls its ancestors. A keyboard hides suggestions.
  function focusSearchField(): void {
    if (!listProps.suggestions?.length) inputRef.current?.focus();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onOpened={focusSearchField}
      title={title}
      size="full"
      isScrollable={false}
    >
      <CityPicker
        {...listProps}
        inputRef={inputRef}
        onSelect={(city) => {
          onSelect(city);
          onClose();
        }}
      />
    </Sheet>
  );
}
