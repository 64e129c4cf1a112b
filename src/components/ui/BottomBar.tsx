import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '@/hooks/ui/useToastClearance';

export function BottomBar({ className = '', onLayout, ...props }: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      className={`gap-2 border-t border-border bg-surface px-4 pt-3 ${className}`}
      style={{ paddingBottom: bottom + 12 }}
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      {...props}
    />
  );
}
