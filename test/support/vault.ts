import * as documents from '../../app/src/data/vault/flows/documents';
import * as recovery from '../../app/src/data/vault/flows/recovery';
import * as requests from '../../app/src/data/vault/flows/requests';
import * as rewrap from '../../app/src/data/vault/flows/rewrap';
import * as sharing from '../../app/src/data/vault/flows/sharing';
import { tend } from '../../app/src/data/vault/flows/tend';
import * as uploads from '../../app/src/data/vault/flows/uploads';
import { startAgain } from '../../app/src/data/vault/flows/user-key';
import { createKeyring } from '../../app/src/data/vault/keyring';
import { isLocked } from '../../app/src/data/vault/standing';
import { memoryKeyStore } from '../stand-ins/memory-key-store';
import { addMember, createFamily } from './family';
import { uploadFile } from './files';
import { pdfOf } from './pdf';

const FLOWS = { ...documents, ...recovery, ...requests, ...rewrap, ...sharing, ...uploads, startAgain, tend };

export const chosenFile = (name, bytes) => ({
  name,
  size: bytes.length,
  read: async () => new Uint8Array(bytes),
});

/** The app's own flows, without its screens, on a device with a key store of its own. */
export function vaultDevice(user, keyStore = memoryKeyStore()) {
  const keyring = createKeyring(keyStore, null, user.id);
  const client = { userId: user.id, api: user.api, fetch: user.fetch, keyring };
  const vault = Object.fromEntries(
    Object.entries(FLOWS).map(([name, flow]) => [name, flow.bind(null, client)]),
  );
  const state = () => user.api.vault.state();
  const find = async (name) => (await vault.fetchShelf()).documents.find((each) => each.name === name);

  /** Encrypts and uploads, and stops short of making the document. */
  async function send(name, bytes = pdfOf([name]), folder = 'Papers') {
    const { queued, bytes: boxed } = await vault.lockFile(await state(), chosenFile(name, bytes), folder);
    await uploadFile(user, Buffer.from(boxed), { id: queued.id, purpose: 'vault' });
    return queued;
  }

  return {
    ...client,
    ...vault,
    user,
    keyStore,
    state,
    find,
    send,
    async makeSheet() {
      const groups = await vault.draftSheet();
      await vault.saveSheet(groups);
      return groups.join(' ');
    },
    async add(name, ...rest) {
      await vault.finishUpload(await send(name, ...rest));
      return find(name);
    },
    /** Invites from this device, whose key vouches for the newcomer. */
    addMember: async (...rest) => addMember({ ...user, ...(await vault.asInviter()) }, ...rest),
    read: async (name) => Buffer.from(await vault.download(await find(name))).toString('latin1'),
    names: async () => (await vault.fetchShelf()).documents.map(({ name }) => name).sort(),
    isLocked: async () => isLocked(await state(), (await keyring.read()).keys),
    space: async (spaceId) => (await state()).spaces.find(({ id }) => id === spaceId),
    keyId: async () => (await state()).keys.find(({ retired }) => !retired).id,
  };
}

/** A family with a device each, in which Margaret has shared "The will". */
export async function familyWithVault(server) {
  const { spaceId, owner, editor, viewer } = await createFamily(server);
  const [margaret, anna, david] = [owner, editor, viewer].map((user) => vaultDevice(user));
  await Promise.all([margaret.tend(), anna.tend(), david.tend()]);
  const will = await margaret.add('The will');
  await margaret.share(will, spaceId);
  return { spaceId, margaret, anna, david, will };
}
