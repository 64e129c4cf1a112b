import { CATEGORY_LABELS, formatPostAge, formatQuantity, type Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, CATEGORY_ICONS, ListRow, Sheet } from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';

interface RankingSheetProps {
  insight: Insight;
  isOpen: boolean;
  onClose: () => void;
}

export const RANKING_TITLE = 'Why am I seeing this?';

function RankingFactors({ insight }: { insight: Insight }): ReactElement {
  const { category, createdAt, saveCount } = insight;
  const isInterest = useCurrentUser().interests.some((interest) => interest === category);
  return (
    <View className="gap-2">
      <ListRow
        icon="time"
        accent="primary"
        title={`Posted ${formatPostAge(createdAt)}`}
        subtitle="Newer posts rank higher. A post counts half as much every two weeks."
        isPadded={false}
      />
      <ListRow
        icon="bookmark"
        accent="warning"
        title={saveCount > 0 ? `Saved by ${formatQuantity(saveCount, 'traveler')}` : 'No saves yet'}
        subtitle="Posts rise when travelers save them to their plans."
        isPadded={false}
      />
      <ListRow
        icon={CATEGORY_ICONS[category]}
        accent={category}
        title={isInterest ? 'Matches your interests' : 'Outside your interests'}
        subtitle={
          isInterest
            ? `You chose ${CATEGORY_LABELS[category]}, so this post counts 50% more.`
            : `Posts in ${CATEGORY_LABELS[category]} get no boost in your feed.`
        }
        isPadded={false}
      />
    </View>
  );
}

export function RankingSheet({ insight, ...sheetProps }: RankingSheetProps): ReactElement {
  return (
    <Sheet title={RANKING_TITLE} {...sheetProps}>
      <RankingFactors insight={insight} />
      <Banner
        accent="primary"
        icon="shield-checkmark-outline"
        message="Nothing else counts. Nobody can pay for a place in your feed."
      />
    </Sheet>
  );
}
