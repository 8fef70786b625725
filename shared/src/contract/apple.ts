import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { SignedIn } from './auth';

const AppleProof = z.object({ identityToken: z.string().max(4000), authorizationCode: z.string().max(500) });
export type AppleProof = z.infer<typeof AppleProof>;

export const apple = {
  nonce: oc
    .meta(openapi({ method: 'POST', path: '/auth/apple/nonce' }))
    .output(z.object({ nonce: z.string() })),
  /**
   * An address that Apple hides cannot be matched to an account. Such a first sign-in is refused with CONFLICT,
   * spending nothing, until the user has said that they are new.
   */
  exchange: oc
    .meta(openapi({ method: 'POST', path: '/auth/exchange' }))
    .input(AppleProof.extend({ isNew: z.boolean().default(false) }))
    .output(SignedIn),
  /** Recent proof, as `auth.prove` gives. */
  prove: oc
    .meta(openapi({ method: 'POST', path: '/account/proof/apple' }))
    .input(AppleProof)
    .output(z.void()),
  /** Needs recent proof. */
  link: oc
    .meta(openapi({ method: 'POST', path: '/account/apple' }))
    .input(AppleProof)
    .output(z.void()),
  status: oc
    .meta(openapi({ method: 'GET', path: '/account/apple' }))
    .output(z.object({ linked: z.boolean() })),
};
