import type { LegalDocumentId } from '@/components/accounts/legalDocuments';
import { ChangePasswordScreen } from '@/screens/accounts/ChangePasswordScreen';
import { EditProfileScreen } from '@/screens/accounts/EditProfileScreen';
import { LegalScreen } from '@/screens/accounts/LegalScreen';
import { SettingsScreen } from '@/screens/accounts/SettingsScreen';

import type { RouteTable } from '../types';

export type AccountsParams = {
  Settings: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  Legal: { documentId: LegalDocumentId };
};

export const accountsRoutes: RouteTable<AccountsParams> = {
  Settings: { screen: SettingsScreen },
  EditProfile: { screen: EditProfileScreen },
  ChangePassword: { screen: ChangePasswordScreen },
  Legal: { screen: LegalScreen },
};
