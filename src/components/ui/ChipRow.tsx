import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps extends PropsWithChildren {
  isWrapping?: boolean;
  className?: string;
}

export function ChipRow({
  isWrapping = false,
  className = '',
  children,
}: ChipRowProps): ReactElement {
  if (isWrapping)
    return <View className={`flex-row flex-wrap gap-x-2 ${className}`}>{children}</View>;
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
