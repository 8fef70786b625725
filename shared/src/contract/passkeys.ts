import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Instant } from '../dates';
import { Id } from '../text';
import { SignedIn } from './auth';

const Base64 = z.string().regex(/^[\w=-]{1,20000}$/);
const CredentialId = Base64.max(1400);
const PublicKey = z.literal('public-key');
const Required = z.literal('required');

const CreationOptions = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: PublicKey, alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: PublicKey, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: Required,
    requireResidentKey: z.literal(true),
    userVerification: Required,
  }),
  timeout: z.number(),
});
export type CreationOptions = z.infer<typeof CreationOptions>;

const RequestOptions = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: Required,
  timeout: z.number(),
});
export type RequestOptions = z.infer<typeof RequestOptions>;

const Attestation = z.object({
  id: CredentialId,
  response: z.object({ clientDataJSON: Base64, attestationObject: Base64 }),
});
export type Attestation = z.infer<typeof Attestation>;

const Assertion = z.object({
  id: CredentialId,
  response: z.object({ clientDataJSON: Base64, authenticatorData: Base64, signature: Base64 }),
});
export type Assertion = z.infer<typeof Assertion>;

export const passkeys = {
  startSignIn: oc.meta(openapi({ method: 'POST', path: '/auth/passkey/start' })).output(RequestOptions),
  signIn: oc
    .meta(openapi({ method: 'POST', path: '/auth/passkey/verify' }))
    .input(Assertion)
    .output(SignedIn),
  /** Recent proof, as `auth.prove` gives. It answers `startSignIn`. */
  prove: oc
    .meta(openapi({ method: 'POST', path: '/account/proof/passkey' }))
    .input(Assertion)
    .output(z.void()),
  startAdding: oc.meta(openapi({ method: 'POST', path: '/passkeys/start' })).output(CreationOptions),
  add: oc
    .meta(openapi({ method: 'POST', path: '/passkeys' }))
    .input(Attestation)
    .output(z.void()),
  list: oc
    .meta(openapi({ method: 'GET', path: '/passkeys' }))
    .output(z.array(z.object({ id: Id, name: z.string(), createdAt: Instant, usedAt: Instant.nullable() }))),
  remove: oc
    .meta(openapi({ method: 'DELETE', path: '/passkeys/{id}' }))
    .input(z.object({ id: Id }))
    .output(z.void()),
};
