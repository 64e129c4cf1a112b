import { getCountryName, type CityGuide } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { Accordion } from '@/components/ui';

import { GuideParagraph } from './GuideParagraph';

export function TransportSection({ guide }: { guide: CityGuide }): ReactElement {
  const { sections, cityNotes, countryCode } = guide;
  const preview = cityNotes?.tickets ?? sections.transport;
  return (
    <Accordion title="Transport" icon="train" accent="localEvents" preview={preview}>
      {cityNotes && (
        <>
          <GuideParagraph title="From the airport" text={cityNotes.airport} />
          <GuideParagraph title="Tickets" text={cityNotes.tickets} />
        </>
      )}
      <GuideParagraph title={`Around ${getCountryName(countryCode)}`} text={sections.transport} />
    </Accordion>
  );
}
