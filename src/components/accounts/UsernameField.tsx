import {
  USERNAME_MAX_LENGTH,
  USERNAME_MIN_LENGTH,
  usernameSchema,
  type Profile,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { FormTextField, Spinner } from '@/components/ui';
import { useUsernameAvailability } from '@/hooks/accounts/useUsernameAvailability';
import { USERNAME_TAKEN_TEXT } from '@/services/accounts/users';

const FORMAT_HINT = `${USERNAME_MIN_LENGTH} to ${USERNAME_MAX_LENGTH} letters, numbers or _`;

/** Text that is too short may be unfinished, so its error waits until the field loses focus. */
function getTypingError(text: string): string | undefined {
  const issues = usernameSchema.safeParse(text).error?.issues;
  return issues?.find(({ code }) => code !== 'too_small')?.message;
}

export function UsernameField({ control }: { control: Control<Profile> }): ReactElement {
  const text = useWatch({ control, name: 'username' });
  const availability = useUsernameAvailability(text);
  const isAvailable = availability === 'available';
  return (
    <FormTextField
      control={control}
      name="username"
      label="Username"
      icon="at"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      isValid={isAvailable}
      hint={isAvailable ? `Travelers will see you as @${usernameSchema.parse(text)}` : FORMAT_HINT}
      error={availability === 'taken' ? USERNAME_TAKEN_TEXT : getTypingError(text)}
      trailing={availability === 'checking' && <Spinner label="Checking availability" />}
    />
  );
}
