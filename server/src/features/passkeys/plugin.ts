import type { FastifyInstance } from 'fastify';
import type { Services } from '../../core/services';

/** Tells iOS and Android which app may use this site's passkeys and open the links in its invitations and vault emails. */
export function passkeysPlugin(http: FastifyInstance, { config }: Services): void {
  const { PHONE_APP_ID, APPLE_TEAM_ID, ANDROID_CERTIFICATES } = config;
  if (!PHONE_APP_ID) return;

  if (APPLE_TEAM_ID) {
    const apps = [`${APPLE_TEAM_ID}.${PHONE_APP_ID}`];
    http.get('/.well-known/apple-app-site-association', () => ({
      webcredentials: { apps },
      applinks: { details: [{ appIDs: apps, components: [{ '/': '/join*' }, { '/': '/vault' }] }] },
    }));
  }

  if (ANDROID_CERTIFICATES.length > 0) {
    const fingerprints = ANDROID_CERTIFICATES.map((hash) =>
      hash
        .toString('hex')
        .toUpperCase()
        .replace(/..(?!$)/g, '$&:'),
    );
    http.get('/.well-known/assetlinks.json', () => [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: PHONE_APP_ID,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ]);
  }
}
