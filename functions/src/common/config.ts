import { z } from 'zod';

/** Pass as a function's `secrets` option when it calls `getMediaConfig`. */
export const MEDIA_SECRETS = ['MEDIA_SECRET_ACCESS_KEY'];
/** Pass as a function's `secrets` option when it calls `getMailConfig`. */
export const MAIL_SECRETS = ['SMTP_URL'];

const mediaConfigSchema = z.object({
  MEDIA_BUCKET_URL: z.string().url(),
  MEDIA_REGION: z.string().min(1),
  MEDIA_ACCESS_KEY_ID: z.string().min(1),
  MEDIA_SECRET_ACCESS_KEY: z.string().min(1),
});

const mailConfigSchema = z.object({
  SMTP_URL: z.string().url(),
  MAIL_FROM: z.string().min(1),
});

export function getMediaConfig(): z.infer<typeof mediaConfigSchema> {
  return mediaConfigSchema.parse(process.env);
}

export function getMailConfig(): z.infer<typeof mailConfigSchema> {
  return mailConfigSchema.parse(process.env);
}
