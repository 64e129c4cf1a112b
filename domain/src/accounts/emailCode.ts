import { z } from 'zod';

import { HOUR_SECONDS, type CallableContract } from '../common';
import { emailFormSchema } from './credentials';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const EMAIL_CODE_MAX_ATTEMPTS = 5;

const CODE_MESSAGE = `Enter the ${EMAIL_CODE_LENGTH}-digit code.`;

/** Accepts a code as it is pasted: with spaces, a hyphen or full-width digits. */
export const emailCodeFormSchema = z.object({
  code: z
    .string()
    .max(32, CODE_MESSAGE)
    .transform((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .pipe(z.string().length(EMAIL_CODE_LENGTH, CODE_MESSAGE).regex(/^\d*$/, CODE_MESSAGE)),
});

export interface EmailCodeVerification {
  customToken: string;
  /** True when the account's earlier sign-in methods were revoked, because it was unverified. */
  hasRevokedCredentials: boolean;
}

// The caller of these two contracts is an IP address, which a carrier shares among many users.

export const sendEmailCodeContract = {
  name: 'sendEmailCode',
  request: emailFormSchema,
  response: z.custom<Record<string, never>>(),
  rateLimit: { maxCalls: 30, windowSeconds: HOUR_SECONDS },
} satisfies CallableContract;

export const verifyEmailCodeContract = {
  name: 'verifyEmailCode',
  request: emailFormSchema.merge(emailCodeFormSchema),
  response: z.custom<EmailCodeVerification>(),
  rateLimit: { maxCalls: 100, windowSeconds: HOUR_SECONDS },
} satisfies CallableContract;
