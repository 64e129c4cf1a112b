import type { CitySummary, PlanPlace } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { Button, IconButton, playHaptic } from '@/components/ui';
import { useSavedItems } from '@/hooks/plans/useSavedItems';

import { AddPlacesSheet } from './AddPlacesSheet';

interface SaveToPlanButtonProps {
  place: PlanPlace;
  city: CitySummary;
  variant: 'overlay' | 'icon' | 'button';
}

/** The bookmark that opens the save sheet and shows the saved state. */
export function SaveToPlanButton({ place, city, variant }: SaveToPlanButtonProps): ReactElement {
  const { isSaved } = useSavedItems(place);
  // A copy of the props, because a list may recycle this button for another place meanwhile.
  const [request, setRequest] = useState<{ places: PlanPlace[]; city: CitySummary } | null>(null);
  const icon = isSaved ? 'bookmark' : 'bookmark-outline';

  function openSheet(): void {
    playHaptic('selection');
    setRequest({ places: [place], city });
  }

  return (
    <>
      {variant === 'button' ? (
        <Button
          variant={isSaved ? 'tinted' : 'primary'}
          icon={icon}
          label={isSaved ? 'Saved to plan' : 'Save to plan'}
          onPress={openSheet}
        />
      ) : (
        <IconButton
          variant={variant === 'overlay' ? 'overlay' : 'plain'}
          icon={icon}
          tone={isSaved ? 'primary' : 'default'}
          label={`${isSaved ? 'Saved to plan' : 'Save to plan'}: ${place.placeName}`}
          onPress={openSheet}
        />
      )}
      {request && <AddPlacesSheet isOpen {...request} onClose={() => setRequest(null)} />}
    </>
  );
}
