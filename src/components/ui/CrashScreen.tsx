import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="trail-sign-outline"
        title="Wayleaf lost its way"
        message="Something went wrong on this screen. Your saved trips and plans are safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
