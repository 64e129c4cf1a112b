import type { ReactElement } from 'react';

import { AccountSettings } from '@/components/accounts/AccountSettings';
import { DisplaySettings } from '@/components/accounts/DisplaySettings';
import { LEGAL_DOCUMENTS } from '@/components/accounts/legalDocuments';
import { ProfileSettings } from '@/components/accounts/ProfileSettings';
import { SettingsSection } from '@/components/accounts/SettingsSection';
import { SignOutButton } from '@/components/accounts/SignOutButton';
import { UploadSettings } from '@/components/accounts/UploadSettings';
import { VerifyEmailBanner } from '@/components/accounts/VerifyEmailBanner';
import { ListRow, Screen, ScreenHeader, ScreenScrollView } from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';

const LEGAL_ROWS = [
  { documentId: 'privacy', icon: 'shield-checkmark' },
  { documentId: 'terms', icon: 'document-text' },
  { documentId: 'credits', icon: 'library' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { role } = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <VerifyEmailBanner />
        <ProfileSettings />
        <DisplaySettings />
        <UploadSettings />
        <SettingsSection title="Community">
          <ListRow
            title="Blocked travelers"
            icon="ban"
            accent="nightlife"
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          {role === 'moderator' && (
            <ListRow
              title="Reports"
              icon="flag"
              accent="food"
              onPress={() => navigation.navigate('Reports')}
            />
          )}
        </SettingsSection>
        <AccountSettings />
        <SettingsSection title="About">
          {LEGAL_ROWS.map(({ documentId, icon }) => (
            <ListRow
              key={documentId}
              title={LEGAL_DOCUMENTS[documentId].title}
              icon={icon}
              accent="neutral"
              onPress={() => navigation.navigate('Legal', { documentId })}
            />
          ))}
        </SettingsSection>
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}
