import { useState, type ReactElement } from 'react';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { IconButton } from '@/components/ui';

export function ReportTripButton({ tripId }: { tripId: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="overlay"
        icon="flag-outline"
        label="Report trip"
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet
        isOpen={isOpen}
        targetType="trip"
        targetId={tripId}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
