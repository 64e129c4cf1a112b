import { formatCalendarDate, getEntryTreatyStatement, type CityGuide } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { Accordion, Banner, Button, showErrorToast, Text } from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useDependencies } from '@/hooks/common/useDependencies';

import { splitEntryTopics } from './entryTopics';
import { GuideParagraph } from './GuideParagraph';

export function EntrySection({ guide }: { guide: CityGuide }): ReactElement {
  const { sharing } = useDependencies().device;
  const { homeCountry } = useCurrentUser();
  const { sections, entrySource, countryCode } = guide;
  const treatyStatement = getEntryTreatyStatement(homeCountry, countryCode);
  return (
    <Accordion
      title="Entry requirements"
      icon="document-text"
      accent="warning"
      preview="What to check before you fly"
    >
      {treatyStatement && (
        <Banner accent="primary" icon="checkmark-circle" message={treatyStatement} />
      )}
      {entrySource ? (
        <>
          {splitEntryTopics(sections.entry).map((topic) => (
            <GuideParagraph key={topic.title} {...topic} />
          ))}
          <Text variant="caption" tone="muted">
            {`Written on ${formatCalendarDate(entrySource.writtenOn)}. Rules change often, so check the official page before you book.`}
          </Text>
          <Button
            label="Open the official page"
            icon="open-outline"
            variant="tinted"
            size="medium"
            onPress={() => sharing.openUrl(entrySource.officialUrl).catch(showErrorToast)}
          />
        </>
      ) : (
        <GuideParagraph text={sections.entry} />
      )}
    </Accordion>
  );
}
