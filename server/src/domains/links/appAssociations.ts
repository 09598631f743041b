import type { FastifyInstance } from 'fastify';
import type { Config } from '../../core/config';

/** Publishes the files with which iOS and Android verify that an app may open shared links. */
export function registerAppAssociations(app: FastifyInstance, config: Config): void {
  if (config.iosAppIds.length > 0) {
    const pathPattern = new URL(`${config.publicUrl}/open/*`).pathname;
    app.get('/.well-known/apple-app-site-association', { schema: { hide: true } }, () => ({
      applinks: { details: [{ appIDs: config.iosAppIds, components: [{ '/': pathPattern }] }] },
    }));
  }
  if (config.androidCertificateFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', { schema: { hide: true } }, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: config.androidPackageName,
          sha256_cert_fingerprints: config.androidCertificateFingerprints,
        },
      },
    ]);
  }
}
