import { eventIterator, oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Instant } from '../dates';
import { Person } from '../records/person';
import { ROLES } from '../roles';
import { Id, line } from '../text';
import { Holder } from './vault';

export const INVITE_DAYS = 7;
/** An open stream says something at least this often, so that a device can tell when it has gone dead. */
export const HEARTBEAT_MS = 25_000;

const Role = z.enum(ROLES);
const GuestRole = Role.exclude(['owner']);
export type GuestRole = z.infer<typeof GuestRole>;

const Member = z.object({ userId: Id, name: z.string(), role: Role, joinedAt: Instant });
export type Member = z.infer<typeof Member>;

/** The space's own copy of the person. With an empty title, it is named after them. */
export const SpaceFields = Person.pick({
  name: true,
  birthDate: true,
  deathDate: true,
  photoId: true,
}).extend({
  title: line(120),
});
export type SpaceFields = z.infer<typeof SpaceFields>;

export function usualTitle(name: string): string {
  return name ? `Remembering ${name}` : 'Our family space';
}

const Space = SpaceFields.extend({
  id: Id,
  /** Never empty. */
  title: z.string(),
  /** The Person that it was made from, among its maker's private records. */
  personId: Id.nullable(),
  createdAt: Instant,
  /** The reader's own. */
  role: Role,
  /** In the order that they joined. */
  members: z.array(Member),
});
export type Space = z.infer<typeof Space>;

const NOT_A_CODE = 'An invitation code has 8 letters and numbers. Please check it and try again.';

/** Crockford's base 32, read as forgivingly as it was designed to be. A whole invitation link will do too. */
export const InviteCode = z
  .string()
  .max(2000, { error: NOT_A_CODE, abort: true })
  .overwrite((typed) =>
    (/\/join\/([\w-]+)/.exec(typed)?.[1] ?? typed)
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[\s.\u200B-\u2015-]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .regex(/^[0-9A-Z]{8}$/, NOT_A_CODE);

const InviteStatus = z.enum(['open', 'used', 'revoked', 'expired']);
export type InviteStatus = z.infer<typeof InviteStatus>;

const Invite = z.object({
  id: Id,
  code: z.string(),
  link: z.string(),
  role: GuestRole,
  /** The owner's own note of who it is for. */
  forName: line(80),
  status: InviteStatus,
  expiresAt: Instant,
  usedByName: z.string().nullable(),
});
export type Invite = z.infer<typeof Invite>;

const InvitePreview = z.object({
  title: z.string(),
  name: z.string(),
  invitedBy: z.string(),
  role: GuestRole,
  status: InviteStatus,
  /** The space's id, if the reader is in it already. */
  memberOf: Id.nullable(),
});

/** Says only that something changed. What changed is read through the usual routes, which check the role. */
const Hint = z.object({
  spaceId: Id,
  topic: z.enum(['details', 'members', 'invites', 'funeral', 'memories', 'memorial', 'vault']),
});
export type Hint = z.infer<typeof Hint>;
export type Topic = Hint['topic'];

export const InSpace = z.object({ spaceId: Id });
const OfMember = InSpace.extend({ userId: Id });
/** With the device's vault key, if it has one, so that whoever is invited is let in to the documents unasked. */
const AsInviter = InSpace.extend({ holder: Holder.optional() });
const WithCode = z.object({ code: InviteCode });

export const spaces = {
  list: oc.meta(openapi({ method: 'GET', path: '/spaces' })).output(z.array(Space)),
  create: oc
    .meta(openapi({ method: 'POST', path: '/spaces' }))
    .input(SpaceFields.partial().extend({ id: Id, personId: Id.nullish() }))
    .output(Space),
  get: oc
    .meta(openapi({ method: 'GET', path: '/spaces/{spaceId}' }))
    .input(InSpace)
    .output(Space),
  update: oc
    .meta(openapi({ method: 'PATCH', path: '/spaces/{spaceId}' }))
    .input(SpaceFields.partial().extend(InSpace.shape))
    .output(Space),
  delete: oc
    .meta(openapi({ method: 'DELETE', path: '/spaces/{spaceId}' }))
    .input(InSpace)
    .output(z.void()),

  changeRole: oc
    .meta(openapi({ method: 'PATCH', path: '/spaces/{spaceId}/members/{userId}' }))
    .input(OfMember.extend({ role: GuestRole }))
    .output(z.void()),
  removeMember: oc
    .meta(openapi({ method: 'DELETE', path: '/spaces/{spaceId}/members/{userId}' }))
    .input(OfMember)
    .output(z.void()),
  handOver: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/hand-over' }))
    .input(OfMember)
    .output(z.void()),
  leave: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/leave' }))
    .input(InSpace)
    .output(z.void()),

  /** A POST, to keep the key's proof out of proxies' logs. */
  listInvites: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/invites/list' }))
    .input(AsInviter)
    .output(z.array(Invite)),
  createInvite: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/invites' }))
    .input(AsInviter.extend({ id: Id, role: GuestRole, forName: Invite.shape.forName.optional() }))
    .output(Invite),
  revokeInvite: oc
    .meta(openapi({ method: 'DELETE', path: '/spaces/{spaceId}/invites/{id}' }))
    .input(InSpace.extend({ id: Id }))
    .output(z.void()),
  /** Spends nothing. It is a POST only to keep the code out of proxies' logs. */
  previewInvite: oc
    .meta(openapi({ method: 'POST', path: '/invites/preview' }))
    .input(WithCode)
    .output(InvitePreview),
  join: oc
    .meta(openapi({ method: 'POST', path: '/invites/redeem' }))
    .input(WithCode)
    .output(Space),

  /** Server-sent events for all of the user's spaces. The first batch, and each heartbeat, is empty. */
  events: oc.meta(openapi({ method: 'GET', path: '/events' })).output(eventIterator(z.array(Hint))),
};
