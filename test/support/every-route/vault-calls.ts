import { randomBytes, randomUUID } from 'node:crypto';
import { uploadFile } from '../files';
import { callerFor } from './callers';
import { grantsTo, newChain, newVaultKey, sealed } from './lived-in';

export async function vaultCalls({ server }, { spaceId, members }) {
  const [owner, relative, latecomer] = members;
  const [member, waiting] = [owner, latecomer].map(callerFor);
  const { holder } = owner;
  const { keyId } = holder;
  await server.db.deleteFrom('vaultGrants').where('userId', '=', latecomer.id).execute();

  const upload = async () => ({
    id: await uploadFile(owner, randomBytes(200_000), { purpose: 'vault' }),
    keyId,
    sealedKey: sealed(),
    details: sealed(),
  });
  const document = await upload();
  const { id } = document;
  await owner.api.vault.documents.create(document);
  const share = { spaceId, id, holder, epoch: 1, boxedKey: sealed() };
  await owner.api.vault.spaces.share(share);

  const [contact] = grantsTo([relative]);
  await owner.api.vault.keys.setContact({ holder, contact });
  const { key } = await newVaultKey();
  const request = { id: randomUUID(), keyId, publicKey: key.publicKey, toContact: true };
  await owner.api.vault.requests.create(request);

  return {
    'vault.state': member(),
    'vault.keys.create': member({ ...key, replaces: keyId, evenIfInUse: true }),
    'vault.keys.setSheet': member({ holder, boxedKey: sealed() }),
    'vault.keys.setContact': member({ holder, contact }),
    'vault.requests.create': member({ ...request, id: randomUUID() }),
    'vault.requests.read': member({ id: request.id, holder }),
    'vault.requests.answer': member({ id: request.id, holder, sealedKey: sealed() }),
    'vault.requests.close': member({ id: request.id }),
    'vault.spaces.startEpoch': member(newChain(spaceId, members, 2)),
    'vault.spaces.grant': member({ spaceId, holder, epoch: 1, grants: grantsTo([latecomer]) }),
    'vault.spaces.confirmKey': member({ spaceId, holder, keyId: latecomer.holder.keyId }),
    'vault.spaces.remind': waiting({ spaceId }),
    'vault.spaces.share': member(share),
    'vault.spaces.unshare': member({ spaceId, id }),
    'vault.documents.list': member(),
    'vault.documents.create': member(await upload()),
    'vault.documents.describe': member({ id, details: sealed() }),
    'vault.documents.remove': member({ id }),
    'vault.documents.rewrap': member({ holder, keyId, documents: [{ id, sealedKey: sealed() }] }),
    'GET /api/vault/documents/:id/contents': member({ id }),
  };
}
