import { currentKeyOf, type VaultSpace } from '@grief/shared/vault/stored';
import { refusalOf } from '../../api';
import type { VaultClient } from '../client';
import { dutyIn, needsTending, type Duty } from '../standing';
import { collectAnswer } from './requests';
import { reclaimShares } from './rewrap';
import { grantToNewcomers, startEpoch } from './space-keys';
import { asHolder, makeKey } from './user-key';

/** One step can make way for another, and another device can get to a step first. */
export const MAX_ROUNDS = 6;

export function ignoreConflict(error: unknown): undefined {
  if (refusalOf(error) !== 'CONFLICT') throw error;
}

async function tendSpace(
  client: VaultClient,
  space: VaultSpace,
  duty: Duty | undefined,
  keyId: string,
): Promise<unknown> {
  switch (duty?.task) {
    case 'vouch':
      return client.api.vault.spaces.confirmKey({
        spaceId: space.id,
        keyId,
        holder: await asHolder(duty.key),
      });
    case 'rotate':
      return startEpoch(client, space, duty.key, 'rotate');
    case 'grant':
      return grantToNewcomers(client, space, duty.key);
    case 'reclaim':
      return reclaimShares(client, space.id, duty.key);
  }
}

/** All that a device does unasked: it makes the first key, collects an answer, and does its duty in each space. */
export async function tend(client: VaultClient): Promise<void> {
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const [state, kept] = await Promise.all([client.api.vault.state(), client.keyring.read()]);
    if (!needsTending(state, kept)) return;
    const current = currentKeyOf(state);
    const steps = current
      ? state.spaces.map((space) => tendSpace(client, space, dutyIn(space, state, kept.keys), current.id))
      : [makeKey(client, null)];
    await Promise.all([collectAnswer(client, state), ...steps.map((step) => step.catch(ignoreConflict))]);
  }
}
