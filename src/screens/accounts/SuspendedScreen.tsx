import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LegalLinks } from '@/components/accounts/LegalLinks';
import { SignOutButton } from '@/components/accounts/SignOutButton';
import { Button, EmptyState, FormScreen } from '@/components/ui';

export function SuspendedScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <FormScreen
      footer={
        <>
          <Button label="Export my data" onPress={() => navigation.navigate('ExportData')} />
          <Button
            label="Delete account"
            variant="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
          <SignOutButton />
        </>
      }
    >
      <EmptyState
        icon="hand-left-outline"
        accent="warning"
        title="Your account is suspended"
        message="A moderator found that it broke the community terms. You can still export your data or delete your account."
      >
        <LegalLinks />
      </EmptyState>
    </FormScreen>
  );
}
