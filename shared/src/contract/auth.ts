import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Instant } from '../dates';
import { Email, Id } from '../text';
import { Profile } from './profile';

export const CODE_MINUTES = 10;

export const Code = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s.-]/g, ''))
  .regex(/^\d{8}$/, 'The code has 8 digits. Please check the email and try again.');

/** A browser gets its refresh token as an HttpOnly cookie instead. */
export const SignedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  profile: Profile,
});
export type SignedIn = z.infer<typeof SignedIn>;

const Address = z.object({ email: Email });
const Challenge = z.object({ challengeId: Id });
const Answer = Challenge.extend({ code: Code });
const Refresh = z.object({ refreshToken: z.string().max(200).optional() });

export const auth = {
  startEmail: oc
    .meta(openapi({ method: 'POST', path: '/auth/email/start' }))
    .input(Address)
    .output(Challenge),
  verifyEmail: oc
    .meta(openapi({ method: 'POST', path: '/auth/email/verify' }))
    .input(Answer)
    .output(SignedIn),
  /** If the token was `userId`'s and that account has been deleted, the refusal's data is `{ accountDeleted: true }`. */
  refresh: oc
    .meta(openapi({ method: 'POST', path: '/auth/refresh' }))
    .input(Refresh.extend({ userId: Id.optional() }))
    .output(SignedIn),
  signOut: oc
    .meta(openapi({ method: 'POST', path: '/auth/sign-out' }))
    .input(Refresh)
    .output(z.void()),
  /**
   * Takes the code that `startEmail` sent to the present address, as recent proof that the account is the caller's.
   * A route that needs such proof is refused with PRECONDITION_FAILED without it, and spends nothing.
   */
  prove: oc
    .meta(openapi({ method: 'POST', path: '/account/proof/email' }))
    .input(Answer)
    .output(z.void()),
  /** Sends a code to the new address. This and `changeEmail`, which takes that code, need recent proof. */
  startEmailChange: oc
    .meta(openapi({ method: 'POST', path: '/account/email/start' }))
    .input(Address)
    .output(Challenge),
  changeEmail: oc
    .meta(openapi({ method: 'POST', path: '/account/email' }))
    .input(Answer)
    .output(Profile),
  devices: oc
    .meta(openapi({ method: 'GET', path: '/account/devices' }))
    .output(z.array(z.object({ id: Id, name: z.string(), current: z.boolean(), seenAt: Instant }))),
  signOutDevice: oc
    .meta(openapi({ method: 'DELETE', path: '/account/devices/{id}' }))
    .input(z.object({ id: Id }))
    .output(z.void()),
};
