import { toCitySummary, type CityGuide, type Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FollowedVisitors } from '@/components/social/FollowedVisitors';
import { Text } from '@/components/ui';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';

import { CultureSection } from './CultureSection';
import { CurrencySection } from './CurrencySection';
import { EmergencySection } from './EmergencySection';
import { EntrySection } from './EntrySection';
import { EssentialsSection } from './EssentialsSection';
import { LocalTips } from './LocalTips';
import { PhrasesSection } from './PhrasesSection';
import { SightList } from './SightList';
import { TransportSection } from './TransportSection';

interface GuideContentProps {
  guide: CityGuide;
  insights: PagedQuery<Insight>;
}

export function GuideContent({ guide, insights }: GuideContentProps): ReactElement {
  return (
    <View className="gap-4 px-4 pt-3">
      <View className="gap-2">
        <CultureSection guide={guide} />
        <CurrencySection guide={guide} />
        <TransportSection guide={guide} />
        <PhrasesSection guide={guide} />
        <EntrySection guide={guide} />
        <EmergencySection guide={guide} />
        <EssentialsSection guide={guide} />
      </View>
      <FollowedVisitors cityId={guide.cityId} />
      <LocalTips city={toCitySummary(guide.city)} insights={insights} />
      <SightList guide={guide} />
      <Text variant="caption" tone="muted" className="text-center">
        Guide text, phrases and sights were written with AI and may contain mistakes. Local tips
        come from travelers.
      </Text>
    </View>
  );
}
