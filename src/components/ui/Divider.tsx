import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Divider({ className = '' }: { className?: string }): ReactElement {
  return <View className={`h-px bg-border ${className}`} />;
}
