import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { useSignInDetails } from '@/hooks/accounts/useSignInDetails';

import { SettingsSection } from './SettingsSection';

export function AccountSettings(): ReactElement {
  const navigation = useNavigation();
  const { email, hasPassword } = useSignInDetails();
  return (
    <SettingsSection title="Account">
      <ListRow title="Email" subtitle={email} icon="mail" accent="primary" />
      <ListRow
        title={hasPassword ? 'Change password' : 'Set a password'}
        icon="key"
        accent="cafes"
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        title="Export my data"
        icon="download"
        accent="localEvents"
        onPress={() => navigation.navigate('ExportData')}
      />
      <ListRow
        title="Delete account"
        icon="trash"
        accent="danger"
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsSection>
  );
}
