import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParams } from './types';

/** Navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();
