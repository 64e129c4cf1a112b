import { z } from 'zod';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;
const EMAIL_MAX_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(EMAIL_MAX_LENGTH, 'That email address is too long.')
  .email('Enter a valid email address.');

export const emailFormSchema = z.object({ email: emailSchema });

export const currentPasswordFormSchema = z.object({
  password: z.string().min(1, 'Enter your password.'),
});

export const newPasswordFormSchema = z.object({
  password: z
    .string()
    .min(PASSWORD_MIN_LENGTH, `Use at least ${PASSWORD_MIN_LENGTH} characters.`)
    .max(PASSWORD_MAX_LENGTH, `Use at most ${PASSWORD_MAX_LENGTH} characters.`),
});

export const signInFormSchema = emailFormSchema.merge(currentPasswordFormSchema);

export const signUpFormSchema = emailFormSchema.merge(newPasswordFormSchema).extend({
  hasAcceptedTerms: z.boolean().refine(Boolean, 'Accept the terms to create an account.'),
});

export type PasswordCredentials = z.infer<typeof signInFormSchema>;
