/** Addresses and settings of the local backend, shared by the dev entry, scripts and tests. */

export const PROJECT_ID = 'demo-wayleaf';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulator ports are also in `firebase.json`. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  media: 9400,
  smtp: 2525,
  inbox: 2580,
  expo: 8081,
} as const;

export function getMediaBucketUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.media}/wayleaf`;
}

export const FUNCTION_SECRETS = {
  MEDIA_SECRET_ACCESS_KEY: 'dev-secret-key',
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
};

/** `host` is the address at which the app reaches this computer; signed media URLs contain it. */
export function getFunctionSettings(host: string = LOOPBACK_HOST): Record<string, string> {
  return {
    MEDIA_BUCKET_URL: getMediaBucketUrl(host),
    MEDIA_REGION: 'us-east-1',
    MEDIA_ACCESS_KEY_ID: 'dev-access-key',
    MAIL_FROM: 'Wayleaf <hello@wayleaf.test>',
  };
}

/** Points the Admin SDK at the emulators, for code that runs outside the Functions emulator. */
export const ADMIN_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  ...getFunctionSettings(),
  ...FUNCTION_SECRETS,
};
