import { awaitsGrant, currentKeyOf, type KeyRequest, type VaultSpace, type VaultState } from '@grief/shared/vault/stored';
import type { HeldKey } from './keyring';

// What follows from the server's state and the keys on this device. No cryptography, so any screen can ask.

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

/** The user's grant of the space's newest key, if this device can open it. */
export function usableGrant(
  { grants, epochs }: VaultSpace,
  held: HeldKey[],
): (VaultSpace['grants'][number] & { key: HeldKey }) | undefined {
  return grants
    .filter(({ epoch }) => epoch === epochs[0]?.epoch)
    .flatMap((grant) => held.filter(({ id }) => id === grant.keyId).map((key) => ({ ...grant, key })))[0];
}

/** An earlier key that the family trusted. A device that has both can vouch for the new one by itself. */
export function vouchingKey(state: VaultState, space: VaultSpace, held: HeldKey[]): HeldKey | undefined {
  const current = heldCurrentKey(state, held);
  if (!space.members.some(({ keyId, trusted }) => keyId === current?.id && !trusted)) return undefined;
  return held.find(({ id }) => space.grants.some(({ keyId, trusted }) => keyId === id && trusted));
}

/** Whether `tend` would do anything. */
export function needsTending(state: VaultState, held: HeldKey[], requestId: string | undefined): boolean {
  if (!currentKeyOf(state)) return state.spaces.length > 0;
  if (state.requests.some(({ id, answer }) => id === requestId && answer)) return true;
  return state.spaces.some(
    (space) =>
      vouchingKey(state, space, held) ||
      (usableGrant(space, held) && (space.epochs[0]?.closed || space.members.some(awaitsGrant))),
  );
}

/** "Ann", "Ann or Peter", "Ann, Peter or Jo": the relatives whose devices could let the user in. */
export function waitingFor({ members }: VaultSpace, userId: string): string {
  const names = members.filter((each) => each.granted && each.userId !== userId).map(({ name }) => name);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ');
}
