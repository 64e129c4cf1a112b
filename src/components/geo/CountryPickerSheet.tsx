import { searchCountries } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, Icon, ListRow, SearchField, Sheet } from '@/components/ui';

import { FlagDisc } from './FlagDisc';

interface CountryListProps {
  onSelect: (countryCode: string) => void;
  selectedCode?: string | null;
}

interface CountryPickerSheetProps extends CountryListProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
}

function CountryPicker({ onSelect, selectedCode }: CountryListProps): ReactElement {
  const [text, setText] = useState('');
  const { bottom } = useSafeAreaInsets();
  const countries = searchCountries(text);
  if (text === '') {
    countries.sort((a, b) => Number(b.code === selectedCode) - Number(a.code === selectedCode));
  }
  return (
    <>
      <SearchField
        label="Search countries"
        value={text}
        onChangeText={setText}
        className="mx-4 mb-2"
      />
      <FlatList
        data={countries}
        keyExtractor={({ code }) => code}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom }}
        renderItem={({ item: { code, name } }) => (
          <ListRow
            title={name}
            aria-label={code === selectedCode ? `${name}, selected` : name}
            leading={<FlagDisc countryCode={code} />}
            trailing={
              code === selectedCode && <Icon name="checkmark-circle" tone="primary" size={24} />
            }
            hasChevron={false}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No countries found"
            message="Check the spelling, or try its English name."
          />
        }
      />
    </>
  );
}

export function CountryPickerSheet({
  isOpen,
  onClose,
  onSelect,
  selectedCode,
  title = 'Choose a country',
}: CountryPickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} size="full" isScrollable={false}>
      <CountryPicker
        selectedCode={selectedCode}
        onSelect={(countryCode) => {
          onSelect(countryCode);
          onClose();
        }}
      />
    </Sheet>
  );
}
