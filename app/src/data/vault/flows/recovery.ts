import { groupsOf, keyFromCode, newRecoveryCode, RecoveryCode } from '@grief/shared/vault/recovery-code';
import type { MemberKey } from '@grief/shared/vault/stored';
import { wraps } from '@grief/shared/vault/wraps';
import { checked, PlainError } from '../../api';
import type { VaultClient } from '../client';
import { withdrawRequest } from './requests';
import { adoptKey, asHolder, ensureKey, secretOf } from './user-key';

/** The groups of a new recovery code. It opens nothing, and any earlier sheet still works, until it is saved. */
export async function draftSheet({ keyring }: VaultClient): Promise<string[]> {
  const draftCode = (await keyring.read()).draftCode ?? newRecoveryCode();
  await keyring.change(() => ({ draftCode }));
  return groupsOf(draftCode);
}

export async function saveSheet(client: VaultClient, groups: string[]): Promise<void> {
  const key = await ensureKey(client);
  const boxedKey = await wraps
    .userKeyForSheet(key.id)
    .close(await keyFromCode(groups.join('')), secretOf(key));
  await client.api.vault.keys.setSheet({ holder: await asHolder(key), boxedKey });
  await client.keyring.change(() => ({ draftCode: undefined }));
}

/** The key that the sheet opens is a retired one if the user has started again since. */
export async function unlockWithSheet(client: VaultClient, typed: string): Promise<void> {
  const sheetKey = await keyFromCode(checked(RecoveryCode, typed));
  for (const key of (await client.api.vault.state()).keys) {
    if (!key.sheet) continue;
    const secret = await wraps
      .userKeyForSheet(key.id)
      .open(sheetKey, key.sheet)
      .catch(() => undefined);
    if (secret) return adoptKey(client, key, secret).then(() => withdrawRequest(client));
  }
  throw new PlainError(
    "You typed it correctly, but it doesn't open this vault. It may be someone else's sheet, or you may have made a newer one.",
  );
}

export async function nameContact(client: VaultClient, relative: MemberKey | null): Promise<void> {
  const key = await ensureKey(client);
  const contact = relative && {
    keyId: relative.keyId,
    sealedKey: await wraps.userKeyForContact(key.id, relative.keyId).close(relative.publicKey, secretOf(key)),
  };
  await client.api.vault.keys.setContact({ holder: await asHolder(key), contact });
}
