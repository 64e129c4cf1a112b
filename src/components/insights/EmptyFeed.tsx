import { useNavigation } from '@react-navigation/native';
import { CATEGORY_LABELS, type Category } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { Button, CATEGORY_ICONS, EmptyState } from '@/components/ui';

export function EmptyFeed({ category }: { category: Category | null }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={category ? CATEGORY_ICONS[category] : 'compass-outline'}
      accent={category ?? 'primary'}
      title={category ? `Nothing in ${CATEGORY_LABELS[category]} yet` : 'No insights yet'}
      message="Know a place worth the trip? Be the first to post it."
      action={{ label: 'Post an insight', onPress: () => navigation.navigate('ComposeInsight') }}
      className="mt-10"
    >
      <Button
        label="Browse city guides"
        variant="text"
        size="medium"
        onPress={() => navigation.navigate('Tabs', { screen: 'Guides' })}
      />
    </EmptyState>
  );
}
