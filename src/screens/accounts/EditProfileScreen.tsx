import { BIO_MAX_LENGTH } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { AvatarField } from '@/components/accounts/AvatarField';
import { HomeCountryField } from '@/components/accounts/HomeCountryField';
import { InterestsField } from '@/components/accounts/InterestsField';
import { UsernameField } from '@/components/accounts/UsernameField';
import {
  Button,
  ConfirmDialog,
  FormScreen,
  FormTextField,
  OfflineBanner,
  ScreenHeader,
  showToast,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useProfileForm, type AvatarChange } from '@/hooks/accounts/useProfileForm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const user = useCurrentUser();
  const { username, bio = '', homeCountry, interests } = user;
  const [avatarChange, setAvatarChange] = useState<AvatarChange>();
  const { control, isDirty, isSaving, submitForm } = useProfileForm({
    defaultValues: { username, bio, homeCountry, interests },
    avatarChange,
    onSaved: closeScreen,
  });
  const { discardDialogProps, allowLeaving } = useDiscardGuard(isDirty);

  function closeScreen(): void {
    showToast('Profile saved');
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={
        <ScreenHeader title="Edit profile">
          <OfflineBanner message="Connect to save changes." />
        </ScreenHeader>
      }
      footer={<Button label="Save" isLoading={isSaving} onPress={submitForm} />}
    >
      <AvatarField user={user} value={avatarChange} onChange={setAvatarChange} />
      <UsernameField control={control} />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="What kind of traveler are you?"
        characterLimit={BIO_MAX_LENGTH}
        multiline
      />
      <HomeCountryField control={control} />
      <InterestsField control={control} />
      <ConfirmDialog {...discardDialogProps} />
    </FormScreen>
  );
}
