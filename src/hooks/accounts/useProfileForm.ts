import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { profileSchema, type Profile } from '@wayleaf/domain';
import { useForm, type Control } from 'react-hook-form';

import { playHaptic, showRetryToast } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { saveProfile, USERNAME_TAKEN_CODE } from '@/services/accounts/users';
import { getErrorCode, getErrorText } from '@/services/common/errors';
import { createQueryKey } from '@/services/common/queryKeys';
import type { MediaUpload } from '@/services/media/mediaStore';

/** A file replaces the avatar, null removes it and undefined keeps it. */
export type AvatarChange = MediaUpload | null | undefined;

interface ProfileFormOptions {
  defaultValues: Profile;
  avatarChange?: AvatarChange;
  onSaved?: () => void;
}

interface ProfileForm {
  control: Control<Profile>;
  isDirty: boolean;
  isSaving: boolean;
  submitForm: () => void;
}

export function useProfileForm({
  defaultValues,
  avatarChange,
  onSaved,
}: ProfileFormOptions): ProfileForm {
  const { backend, mediaStore } = useDependencies();
  const { uid } = useAccount();
  const queryClient = useQueryClient();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues,
    mode: 'onTouched',
  });

  const { mutate, isPending } = useMutation({
    async mutationFn(profile: Profile) {
      if (avatarChange) await mediaStore.upload(avatarChange);
      const avatarFields =
        avatarChange === undefined ? {} : { avatarMediaId: avatarChange?.mediaId ?? null };
      await saveProfile(backend, uid, { ...profile, ...avatarFields });
    },
    onSuccess() {
      playHaptic('success');
      return queryClient.invalidateQueries({ queryKey: createQueryKey('user', { userId: uid }) });
    },
  });

  function showSaveError(error: Error): void {
    if (getErrorCode(error) === USERNAME_TAKEN_CODE) {
      setError('username', { message: getErrorText(error) }, { shouldFocus: true });
    } else {
      showRetryToast(error, submitForm);
    }
  }

  function submitForm(): void {
    void handleSubmit((profile) =>
      mutate(profile, { onSuccess: onSaved, onError: showSaveError }),
    )();
  }

  const isDirty = formState.isDirty || avatarChange !== undefined;
  return { control, isDirty, isSaving: isPending, submitForm };
}
