import type { CityGuide } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Accordion, ListRow } from '@/components/ui';
import { useLocalTime } from '@/hooks/guides/useLocalTime';

export function EssentialsSection({ guide }: { guide: CityGuide }): ReactElement {
  const { city, languages, drivingSide, sections } = guide;
  const localTime = useLocalTime(city.timeZone);
  const facts = [
    { icon: 'flash-outline', title: 'Plugs', text: sections.electricity },
    { icon: 'language-outline', title: 'Languages', text: languages.join(', ') },
    { icon: 'car-outline', title: 'Driving', text: drivingSide && `On the ${drivingSide}` },
    { icon: 'time-outline', title: 'Local time', text: localTime },
  ] as const;
  return (
    <Accordion title="Good to know" icon="flash" accent="hiddenGems" preview={sections.electricity}>
      <View>
        {facts.map(({ icon, title, text }) =>
          text ? (
            <ListRow key={title} icon={icon} title={title} subtitle={text} isPadded={false} />
          ) : null,
        )}
      </View>
    </Accordion>
  );
}
