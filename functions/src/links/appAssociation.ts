/** Also in `app.config.ts`, which cannot import from the workspaces. */
export const APPLICATION_ID = 'app.wayleaf.mobile';
export const LINK_PATH_PREFIXES = ['/users/', '/trips/', '/insights/', '/plans/'];

/** The files with which iOS and Android verify that the link domain belongs to the app. */
export function getAssociationFile(path: string): object | undefined {
  const filesByPath: Record<string, object> = {
    '/.well-known/apple-app-site-association': {
      applinks: {
        details: [
          {
            appIDs: [`${process.env.APPLE_TEAM_ID}.${APPLICATION_ID}`],
            components: LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` })),
          },
        ],
      },
    },
    '/.well-known/assetlinks.json': [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: [process.env.ANDROID_CERTIFICATE_SHA256],
        },
      },
    ],
  };
  return filesByPath[path];
}
