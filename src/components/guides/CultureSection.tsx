import type { CityGuide } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { Accordion } from '@/components/ui';

import { GuideParagraph } from './GuideParagraph';

export function CultureSection({ guide }: { guide: CityGuide }): ReactElement {
  const { sections, cityNotes, city } = guide;
  return (
    <Accordion title="Culture" icon="earth" accent="nightlife" preview={sections.culture}>
      <GuideParagraph text={sections.culture} />
      {cityNotes && (
        <>
          <GuideParagraph title={`Customs in ${city.name}`} text={cityNotes.customs} />
          <GuideParagraph title="Neighborhoods" text={cityNotes.neighbourhoods} />
        </>
      )}
    </Accordion>
  );
}
