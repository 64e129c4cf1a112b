import type { User } from '@wayleaf/domain';
import { useEffect, useState } from 'react';

import { navigationRef } from '@/navigation/navigationRef';

export type OnboardingChoice = 'import' | 'skip';

interface OnboardingStatus {
  isOnboarding: boolean;
  finishOnboarding: (choice: OnboardingChoice) => void;
}

/** Onboarding starts for a record without a username, and lasts until the import choice. */
export function useOnboardingStatus(user: User): OnboardingStatus {
  const [hasStarted] = useState(!user.username);
  const [choice, setChoice] = useState<OnboardingChoice | null>(null);

  useEffect(() => {
    if (choice !== 'import') return;
    const openImport = (): void => navigationRef.navigate('ImportPhotos');
    return navigationRef.isReady() ? openImport() : navigationRef.addListener('ready', openImport);
  }, [choice]);

  return { isOnboarding: hasStarted && choice === null, finishOnboarding: setChoice };
}
