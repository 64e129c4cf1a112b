import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

/** Renders nothing without rows. */
export function ResultSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement | null {
  if (Children.count(children) === 0) return null;
  return (
    <View>
      <Text role="heading" variant="label" tone="muted" className="px-4 pb-1 pt-4">
        {title}
      </Text>
      {children}
    </View>
  );
}
