import { PASSWORD_MIN_LENGTH } from '@wayleaf/domain';

export const EMAIL_FIELD_PROPS = {
  name: 'email',
  label: 'Email',
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_FIELD_PROPS = {
  name: 'password',
  label: 'Password',
  icon: 'lock-closed-outline',
  autoComplete: 'current-password',
  isPassword: true,
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...PASSWORD_FIELD_PROPS,
  autoComplete: 'new-password',
  hint: `At least ${PASSWORD_MIN_LENGTH} characters.`,
} as const;
