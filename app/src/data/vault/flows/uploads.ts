import { newId } from '@grief/shared/ids';
import { newSecretKey, type Bytes } from '@grief/shared/vault/crypto';
import { Details } from '@grief/shared/vault/details';
import type { DocumentType } from '@grief/shared/vault/document-type';
import { nameFrom, sizeProblem, typeOf, typeProblem } from '@grief/shared/vault/file-check';
import type { VaultState } from '@grief/shared/vault/stored';
import { closeDetails, openDetails, wraps } from '@grief/shared/vault/wraps';
import type { ChosenFile } from '../../../device/abilities/vault';
import { checked, PlainError, refusalOf } from '../../api';
import type { VaultClient } from '../client';
import type { HeldKey } from '../keyring';
import { ensureKey, requireKey, testCryptography } from './user-key';

/** What waits in the upload queue beside the encrypted bytes. None of it is in the clear. */
export interface QueuedDocument {
  id: string;
  keyId: string;
  sealedKey: string;
  details: string;
}

async function sealedTo(key: HeldKey, id: string, fileKey: Bytes): Promise<Omit<QueuedDocument, 'details'>> {
  return {
    id,
    keyId: key.id,
    sealedKey: await wraps.fileKeyForOwner(id, key.id).close(key.publicKey, fileKey),
  };
}

async function readChecked(file: ChosenFile): Promise<{ plain: Bytes; type: DocumentType }> {
  function requireSize(size: number): void {
    const problem = sizeProblem(file.name, size);
    if (problem) throw new PlainError(problem);
  }
  // A file that is too large is never read.
  if (file.size) requireSize(file.size);
  const plain = await file.read().catch(() => {
    throw new PlainError(`Cannot open ${file.name}. Please choose it again.`);
  });
  requireSize(plain.length);
  const type = typeOf(plain);
  if (!type) throw new PlainError(typeProblem(file.name, plain));
  return { plain, type };
}

/** Checks a file and encrypts it. Needs no network. */
export async function lockFile(
  client: VaultClient,
  state: VaultState,
  file: ChosenFile,
  folder: string,
): Promise<{ queued: QueuedDocument; bytes: Bytes }> {
  const [{ plain, type }, key] = await Promise.all([
    readChecked(file),
    requireKey(client, state),
    testCryptography(),
  ]);
  const [id, fileKey] = [newId(), newSecretKey()];
  const [details, sealed, bytes] = await Promise.all([
    closeDetails(id, fileKey, checked(Details, { name: nameFrom(file.name), folder, type })),
    sealedTo(key, id, fileKey),
    wraps.contents(id).close(fileKey, plain),
  ]);
  return { queued: { ...sealed, details }, bytes };
}

async function fileKeyOf({ keyring }: VaultClient, { id, keyId, sealedKey }: QueuedDocument): Promise<Bytes> {
  const key = (await keyring.read()).keys.find((each) => each.id === keyId);
  if (!key) throw new PlainError('This can no longer be opened here. Please discard it and add it again.');
  return wraps.fileKeyForOwner(id, keyId).open(key, sealedKey);
}

export async function queuedDetails(client: VaultClient, queued: QueuedDocument): Promise<Details> {
  return openDetails(queued.id, await fileKeyOf(client, queued), queued.details);
}

/** The user key may have been replaced while this waited. If so, only the file key is sealed again. */
export async function finishUpload(client: VaultClient, queued: QueuedDocument): Promise<void> {
  const { create } = client.api.vault.documents;
  await create(queued).catch(async (error: unknown) => {
    if (refusalOf(error) !== 'CONFLICT') throw error;
    const resealed = await sealedTo(await ensureKey(client), queued.id, await fileKeyOf(client, queued));
    await create({ ...queued, ...resealed });
  });
}
