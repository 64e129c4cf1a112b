import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  className?: string;
}

/** The label above a form control and the error or hint below it. */
export function Field({
  label,
  isLabelHidden = false,
  counter,
  error,
  hint,
  className = '',
  children,
}: PropsWithChildren<FieldProps & { counter?: ReactNode }>): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <View className="flex-row items-end justify-between gap-3">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {counter}
        </View>
      )}
      {children}
      {isLabelHidden && counter}
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
