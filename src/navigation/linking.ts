import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import { stackRoutes } from './stackRoutes';
import type { RootStackParams } from './types';

export function createLinking(linkOrigin: string): LinkingOptions<RootStackParams> {
  const linkedRoutes = stackRoutes.filter((route) => route.path);
  return {
    prefixes: ['wayleaf://', linkOrigin],
    // The latest link rather than the launch link, so one opened before sign-in is not lost.
    getInitialURL: getLinkingURL,
    config: {
      initialRouteName: 'Tabs',
      screens: Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path])),
    },
  };
}
