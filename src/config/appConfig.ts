import { z } from 'zod';

const requiredText = z.string().min(1);
const httpsUrl = z
  .string()
  .url()
  .startsWith('https://')
  .transform((url) => url.replace(/\/+$/, ''));

const settingsSchema = z.object({
  FIREBASE_API_KEY: requiredText,
  FIREBASE_PROJECT_ID: requiredText,
  FIREBASE_APP_ID: requiredText,
  MEDIA_PUBLIC_URL: httpsUrl,
  LINK_ORIGIN: httpsUrl,
  // The native map crashes without its key, so a build that lacks one must not start.
  GOOGLE_MAPS_IOS_KEY: requiredText,
  GOOGLE_MAPS_ANDROID_KEY: requiredText,
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
});

export type AppConfig = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or invalid setting. */
export function parseAppConfig(settings: unknown): AppConfig {
  const result = settingsSchema.safeParse(settings);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} (${message})`);
  throw new Error(`Invalid configuration, see .env.example: ${problems.join(', ')}.`);
}
