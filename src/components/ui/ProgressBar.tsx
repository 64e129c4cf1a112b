import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. NaN, the result of 0 / 0, counts as 0. */
  progress: number;
  label: string;
  className?: string;
}

export function ProgressBar({ progress, label, className = '' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-full bg-border ${className}`}
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
