import type { Services } from '../../core/services';

/** A passkey belongs to the web app's host name. The phone apps prove their right to it through `/.well-known`. */
export function relyingParty({ appUrl, config }: Services): {
  expectedRPID: string;
  expectedOrigin: string[];
} {
  const android = config.ANDROID_CERTIFICATES.map(
    (hash) => `android:apk-key-hash:${hash.toString('base64url')}`,
  );
  return { expectedRPID: new URL(appUrl).hostname, expectedOrigin: [appUrl, ...android] };
}

/** The fields of a WebAuthn answer that never vary, and that phones leave out. */
export const USUAL_FIELDS = { type: 'public-key', clientExtensionResults: {} } as const;
