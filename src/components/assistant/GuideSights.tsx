import type { Sight } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, CATEGORY_ICONS, ListRow } from '@/components/ui';

export function GuideSights({ sights }: { sights: Sight[] }): ReactElement {
  return (
    <Card isPadded={false} className="mx-4 pb-1">
      <View className="flex-row px-4 pt-3">
        <Badge label="From the Wayleaf guide" icon="book-outline" accent="primary" />
      </View>
      {sights.map(({ id, name, category, description }) => (
        <ListRow
          key={id}
          icon={CATEGORY_ICONS[category]}
          accent={category}
          title={name}
          subtitle={description}
        />
      ))}
    </Card>
  );
}
