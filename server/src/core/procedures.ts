import { contract } from '@grief/shared/contract';
import type { Profile } from '@grief/shared/contract/profile';
import { implement, ORPCError } from '@orpc/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { readAccessToken } from './access-tokens';
import { toProfile } from './profiles';
import type { Services } from './services';

export interface RequestContext extends Services {
  request: FastifyRequest;
  reply: FastifyReply;
}

interface Caller {
  user: Profile;
  signInId: string;
}

export type UserContext = RequestContext & Caller;

export function signedOut(): Error {
  return new ORPCError('UNAUTHORIZED', { message: 'Please sign in again.' });
}

/** Who sent a request. The sign-in is looked up each time, so signing a device out takes effect at once. */
export async function identify(services: Services, request: FastifyRequest): Promise<Caller> {
  const signInId = await readAccessToken(
    services,
    request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
  );
  if (!signInId) throw signedOut();
  const row = await services.db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .selectAll('users')
    .where('signIns.id', '=', signInId)
    .executeTakeFirstOrThrow(signedOut);
  return { user: toProfile(row, services.clock.now()), signInId };
}

/** Routes that anyone may call. */
export const open = implement(contract).$context<RequestContext>();

/** Routes for someone who has signed in, but may not yet have agreed to anything being stored. */
export const beforeConsent = open.use(async ({ context, next }) =>
  next({ context: await identify(context, context.request) }),
);

/** Every other route. */
export const signedIn = beforeConsent.use(({ context, next }) => {
  if (!context.user.consented)
    throw new ORPCError('FORBIDDEN', { message: 'Please finish setting up first.' });
  return next();
});
