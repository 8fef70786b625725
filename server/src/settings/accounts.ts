import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';

/** A path, read at start so that a wrong one stops the server and not someone's purchase. */
function file<T>(what: string, parse: (bytes: Buffer) => T): z.ZodOptional<z.ZodType<T, string>> {
  return z
    .string()
    .transform((path, context) => {
      try {
        return parse(readFileSync(path));
      } catch {
        context.addIssue(`must be the path of ${what}`);
        return z.NEVER;
      }
    })
    .optional();
}

const List = z.string().transform((items) => items.split(/[\s,]+/).filter(Boolean));
const AppleKey = file('a .p8 key from Apple', createPrivateKey);
const ServiceAccount = z.object({ client_email: z.string(), private_key: z.string() });
const Fingerprint = z
  .string()
  .regex(/^([\da-f]{2}:?){32}$/i, 'must be SHA-256 fingerprints, separated by commas')
  .transform((hex) => Buffer.from(hex.replaceAll(':', ''), 'hex'));

export const accountSettings = {
  /** The iOS bundle identifier, which is also the Android package name. */
  PHONE_APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be like org.example.companion')
    .optional(),
  PREMIUM_PRODUCTS: List.default(['premium_monthly', 'premium_yearly']),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY: AppleKey,
  APP_STORE_APP_ID: z.coerce.number("must be the app's numeric Apple ID").optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_KEY: AppleKey,
  APP_STORE_ROOT_CERTIFICATE: file('AppleRootCA-G3.cer', (bytes) => new X509Certificate(bytes).raw),
  ANDROID_CERTIFICATES: List.pipe(z.array(Fingerprint)).default([]),
  PLAY_SERVICE_ACCOUNT: file("a service account's JSON key", (bytes) =>
    ServiceAccount.parse(JSON.parse(String(bytes))),
  ),
  /** The service account that Pub/Sub signs its pushes as. */
  PLAY_PUSH_EMAIL: z.email('must be an email address').optional(),
};
