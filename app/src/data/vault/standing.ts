import {
  accepts,
  awaitingGrant,
  currentKeyOf,
  type KeyRequest,
  type MemberKey,
  type VaultSpace,
  type VaultState,
} from '@grief/shared/vault/stored';
import type { HeldKey, Kept } from './keyring';

// What follows from the server's state and the keys on this device.

export function heldCurrentKey(state: VaultState, held: HeldKey[]): HeldKey | undefined {
  return held.find(({ id }) => id === currentKeyOf(state)?.id);
}

/** A key that opens nothing is no loss, so a device without it is not locked out: it will make another. */
export function isLocked(state: VaultState, held: HeldKey[]): boolean {
  return Boolean(currentKeyOf(state)?.inUse) && !heldCurrentKey(state, held);
}

/** Whether a sheet or a contact could give back each of this device's keys that opens anything. */
export function canRecover({ keys, contact }: VaultState, held: HeldKey[]): boolean {
  return keys
    .filter((key) => key.inUse && held.some(({ id }) => id === key.id))
    .every(({ sheet, retired }) => sheet || (contact && !retired));
}

export function requestsToAnswer(state: VaultState, held: HeldKey[]): KeyRequest[] {
  return heldCurrentKey(state, held) ? state.requests.filter(({ answer }) => !answer) : [];
}

/** The key on this device to which the space's newest key has been granted. */
export function grantedKey({ grants, epochs }: VaultSpace, held: HeldKey[]): HeldKey | undefined {
  return held.find(({ id }) => grants.some(({ keyId, epoch }) => keyId === id && epoch === epochs[0]?.epoch));
}

/** The key that this device would share with, and so the one that it confirms relatives with. */
export function sharingKey(space: VaultSpace, held: HeldKey[]): HeldKey | undefined {
  return grantedKey(space, held) ?? held.find(({ id }) => space.members.some(({ keyId }) => keyId === id));
}

/** The members for whom this device needs the user's word. */
export function unconfirmed(space: VaultSpace, held: HeldKey[]): MemberKey[] {
  const key = sharingKey(space, held);
  return key ? space.members.filter((member) => !accepts(key.id, member)) : [];
}

export interface Duty {
  task: 'vouch' | 'rotate' | 'grant' | 'reclaim';
  /** The key that it takes. */
  key: HeldKey;
}

/** The next thing that this device should do for a space, unasked. */
export function dutyIn(space: VaultSpace, state: VaultState, held: HeldKey[]): Duty | undefined {
  const current = heldCurrentKey(state, held);
  const self = space.members.find(({ keyId }) => keyId === current?.id);
  // A device with both a new key and one that the family trusted needs no relative to confirm the change.
  const earlier = held.find(({ id }) => space.grants.some(({ keyId, trusted }) => keyId === id && trusted));
  if (self && !self.trusted && earlier) return { task: 'vouch', key: earlier };

  const key = grantedKey(space, held);
  if (key && space.epochs[0]?.closed) return { task: 'rotate', key };
  if (key && awaitingGrant(space.members, key.id).length > 0) return { task: 'grant', key };
  if (current && self?.granted && space.toReclaim) return { task: 'reclaim', key: current };
}

/** Whether `tend` would do anything. */
export function needsTending(state: VaultState, { keys, request }: Kept): boolean {
  if (!currentKeyOf(state)) return state.spaces.length > 0;
  if (state.requests.some(({ id, answer }) => id === request?.id && answer)) return true;
  return state.spaces.some((space) => dutyIn(space, state, keys));
}

/** "Ann", "Ann or Peter", "Ann, Peter or Jo": the relatives whose devices could let the user in. */
export function waitingFor({ members }: VaultSpace, userId: string): string {
  const names = members.filter((each) => each.granted && each.userId !== userId).map(({ name }) => name);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ');
}
