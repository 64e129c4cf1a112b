import { useNavigation } from '@react-navigation/native';
import { CATEGORY_LABELS, getCountryName } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/media/Avatar';
import { ListRow } from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';

import { SettingsSection } from './SettingsSection';

export function ProfileSettings(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const openEditor = (): void => navigation.navigate('EditProfile');
  return (
    <SettingsSection title="Profile">
      <ListRow
        title={`@${user.username}`}
        subtitle="Username, photo and bio"
        leading={<Avatar user={user} size={40} />}
        onPress={openEditor}
      />
      <ListRow
        title="Home country"
        subtitle={getCountryName(user.homeCountry)}
        icon="home"
        accent="localEvents"
        onPress={openEditor}
      />
      <ListRow
        title="Interests"
        subtitle={user.interests.map((interest) => CATEGORY_LABELS[interest]).join(', ')}
        icon="heart"
        accent="art"
        onPress={openEditor}
      />
    </SettingsSection>
  );
}
