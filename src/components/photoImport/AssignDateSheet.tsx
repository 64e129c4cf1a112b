import {
  formatQuantity,
  toCalendarDate,
  type CalendarDate,
  type PhotoChanges,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { Button, DateField, Sheet } from '@/components/ui';

/** Noon is nearest to any other time of the day. */
const ASSIGNED_TIME = '12:00:00';

interface AssignDateSheetProps {
  isOpen: boolean;
  photoIds: string[];
  onAssign: (changes: PhotoChanges) => void;
  onClose: () => void;
}

export function AssignDateSheet({
  isOpen,
  photoIds,
  onAssign,
  onClose,
}: AssignDateSheetProps): ReactElement {
  const [date, setDate] = useState<CalendarDate | null>(null);
  const [today] = useState(() => toCalendarDate(new Date()));

  function assignDate(): void {
    const localDateTime = `${date}T${ASSIGNED_TIME}`;
    onAssign(Object.fromEntries(photoIds.map((id) => [id, { localDateTime }])));
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Date of ${formatQuantity(photoIds.length, 'photo')}`}
    >
      <DateField label="Taken on" value={date} onChange={setDate} maximumDate={today} />
      <Button label="Set date" isDisabled={!date} onPress={assignDate} />
    </Sheet>
  );
}
