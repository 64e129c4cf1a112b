import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function BottomBar({ className = '', ...props }: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={`gap-2 border-t border-border bg-surface px-4 pt-3 ${className}`}
      style={{ paddingBottom: bottom + 12 }}
      {...props}
    />
  );
}
