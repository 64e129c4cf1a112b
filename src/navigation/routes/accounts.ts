import { EditProfileScreen } from '@/screens/accounts/EditProfileScreen';
import { SettingsScreen } from '@/screens/accounts/SettingsScreen';

import type { RouteTable } from '../types';

export type AccountsParams = {
  Settings: undefined;
  EditProfile: undefined;
};

export const accountsRoutes: RouteTable<AccountsParams> = {
  Settings: { screen: SettingsScreen },
  EditProfile: { screen: EditProfileScreen },
};
