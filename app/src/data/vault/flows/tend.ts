import { awaitsGrant, currentKeyOf, type VaultSpace, type VaultState } from '@grief/shared/vault/stored';
import { refusalOf } from '../../api';
import type { VaultClient } from '../client';
import { needsTending, usableGrant, vouchingKey } from '../standing';
import { collectAnswer } from './requests';
import { grantToNewcomers, startEpoch } from './space-keys';
import { asHolder, makeKey } from './user-key';

/** One step can make way for another, and another device can get to a step first. */
export const MAX_ROUNDS = 6;

export function ignoreConflict(error: unknown): undefined {
  if (refusalOf(error) !== 'CONFLICT') throw error;
}

async function tendSpace(client: VaultClient, state: VaultState, space: VaultSpace): Promise<unknown> {
  const { keys } = await client.keyring.read();
  const [current, earlier] = [currentKeyOf(state), vouchingKey(state, space, keys)];
  if (current && earlier) {
    const holder = await asHolder(earlier);
    return client.api.vault.spaces.confirmKey({ spaceId: space.id, keyId: current.id, holder });
  }
  const grant = usableGrant(space, keys);
  if (grant && space.epochs[0]?.closed) return startEpoch(client, space, grant.key, 'rotate');
  if (grant && space.members.some(awaitsGrant)) return grantToNewcomers(client, space, grant.key);
}

/** All that a device does unasked: makes the first key, collects an answer, rotates, and lets newcomers in. */
export async function tend(client: VaultClient): Promise<void> {
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const [state, { keys, request }] = await Promise.all([client.api.vault.state(), client.keyring.read()]);
    if (!needsTending(state, keys, request?.id)) return;
    const steps = currentKeyOf(state)
      ? [collectAnswer(client, state), ...state.spaces.map((space) => tendSpace(client, state, space))]
      : [makeKey(client, null)];
    await Promise.all(steps.map((step) => step.catch(ignoreConflict)));
  }
}
