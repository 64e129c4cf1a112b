import { StackActions, type LinkingOptions } from '@react-navigation/native';

import { consumePendingLink, getLinkPrefixes } from './pendingLink';
import { stackRoutes } from './stackRoutes';
import type { RootStackParams } from './types';

export function createLinking(linkOrigin: string): LinkingOptions<RootStackParams> {
  const linkedRoutes = stackRoutes.filter((route) => route.path);
  return {
    prefixes: getLinkPrefixes(linkOrigin),
    getInitialURL: consumePendingLink,
    // The default action would replace the parameters of an open screen of the same type.
    // @ts-expect-error -- The library dispatches any action, but its type omits the stack's.
    getActionFromState({ routes }) {
      const { name, params } = routes[routes.length - 1];
      return StackActions.push(name, params);
    },
    config: {
      initialRouteName: 'Tabs',
      screens: Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path])),
    },
  };
}
