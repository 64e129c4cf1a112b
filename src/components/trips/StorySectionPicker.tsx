import {
  addCalendarDays,
  countTripDays,
  WHOLE_TRIP,
  type StorySection,
  type Trip,
} from '@wayleaf/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListRow, SelectField, Sheet } from '@/components/ui';

import { formatTripDay } from './tripText';

interface StorySectionPickerProps {
  trip: Trip;
  section: StorySection;
  getText: (section: StorySection) => string;
  onChange: (section: StorySection) => void;
}

const PREVIEW_MAX_LENGTH = 40;

function formatPreview(text: string): string {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  const ellipsis = characters.length > PREVIEW_MAX_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_MAX_LENGTH).join('') + ellipsis;
}

/** Chooses between the whole trip and each of its days, with or without photos. */
export function StorySectionPicker(props: StorySectionPickerProps): ReactElement {
  const { trip, section, getText, onChange } = props;
  const { bottom } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const sections = useMemo(() => {
    const dates = Array.from({ length: countTripDays(trip) }, (_, index) =>
      addCalendarDays(trip.startDate, index),
    );
    return [WHOLE_TRIP, ...dates];
  }, [trip]);
  const getLabel = (option: StorySection): string =>
    option === WHOLE_TRIP ? 'The whole trip' : formatTripDay(option, trip);

  return (
    <>
      <SelectField
        label="Write about"
        icon="calendar-outline"
        value={getLabel(section)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Write about"
        size="full"
        isScrollable={false}
        onClose={() => setIsOpen(false)}
      >
        <FlatList
          data={sections}
          keyExtractor={(option) => option}
          contentContainerStyle={{ paddingBottom: bottom + 16 }}
          renderItem={({ item: option }) => (
            <ListRow
              aria-label={getLabel(option)}
              title={getLabel(option)}
              subtitle={formatPreview(getText(option))}
              isSelected={option === section}
              onPress={() => {
                setIsOpen(false);
                onChange(option);
              }}
            />
          )}
        />
      </Sheet>
    </>
  );
}
