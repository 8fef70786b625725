import type { Invite } from '@grief/shared/contract/spaces';
import { formatDayOf } from '@grief/shared/dates';

/** In two halves, for reading out over the phone. */
export function spacedCode({ code }: Invite): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function expiryDay({ expiresAt }: Invite): string {
  return formatDayOf(expiresAt, { day: 'numeric', month: 'long' });
}

export function inviteMessage(invite: Invite, spaceTitle: string): string {
  return [
    `Please join me in “${spaceTitle}”, our private space for planning and remembering together.`,
    invite.link,
    `If you are asked for a code, it is ${spacedCode(invite)}. It is just for you, and expires on ${expiryDay(invite)}.`,
  ].join('\n\n');
}
