import type { FollowListName } from '@wayleaf/domain';

import { BlockedUsersScreen } from '@/screens/social/BlockedUsersScreen';
import { FindTravelersScreen } from '@/screens/social/FindTravelersScreen';
import { FollowListScreen } from '@/screens/social/FollowListScreen';

import type { RouteTable } from '../types';

export type SocialParams = {
  FollowList: { userId: string; list: FollowListName };
  FindTravelers: undefined;
  BlockedUsers: undefined;
};

export const socialRoutes: RouteTable<SocialParams> = {
  FollowList: { screen: FollowListScreen },
  FindTravelers: { screen: FindTravelersScreen },
  BlockedUsers: { screen: BlockedUsersScreen },
};
