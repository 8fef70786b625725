import type { OwnThings } from '@grief/shared/contract/account';
import type { Funeral } from '@grief/shared/contract/funeral';
import type { MemorialContent, VisitorMemory } from '@grief/shared/contract/memorial';
import type { Space } from '@grief/shared/contract/spaces';
import { KINDS, type DataOf, type Kind } from '@grief/shared/records/kinds';
import { can } from '@grief/shared/roles';
import type { Api } from '../../../data/api';
import { counted } from '../../../data/counted';
import type { Session } from '../../../data/session';
import type { Upload } from '../../../data/uploads/queue';
import type { UserData } from '../../../data/user-data';
import { ownDocuments } from '../../../data/vault/export';
import type { UserVault } from '../../../data/vault/hooks';

export interface Sources extends UserData {
  session: Session;
  vault: UserVault;
}

type Records = { [K in Kind]: (DataOf<K> & { id: string })[] };

/** All that an export holds, but for the bytes of photos and documents. */
export interface Gathered extends OwnThings {
  records: Records;
  spaces: (Space & { funeral: Funeral; memorial: MemorialContent; visitorMemories: VisitorMemory[] })[];
  documents: Awaited<ReturnType<typeof ownDocuments>>['documents'];
  account: object;
  /** Words that were typed on this device and not yet sent. */
  unsent: unknown[];
  /** What could not be included, in words for the user. */
  missing: string[];
}

async function readRecords({ records }: Sources): Promise<Records> {
  const lists = (Object.keys(KINDS) as Kind[]).map(async (kind) => [
    kind,
    (await records.list(kind)).map(({ id, data }) => ({ id, ...data })),
  ]);
  return Object.fromEntries(await Promise.all(lists));
}

async function readSpaces(api: Api): Promise<Gathered['spaces']> {
  const spaces = (await api.spaces.list()).map(async (space) => ({
    ...space,
    funeral: await api.funeral.get({ spaceId: space.id }),
    memorial: (await api.memorial.get({ spaceId: space.id })).draft,
    visitorMemories: can(space.role, 'publishMemorial')
      ? await api.memorial.visitorMemories({ spaceId: space.id })
      : [],
  }));
  return Promise.all(spaces);
}

async function readAccount(api: Api): Promise<object> {
  const [devices, passkeys, apple, { subscription }] = await Promise.all([
    api.auth.devices(),
    api.passkeys.list(),
    api.apple.status(),
    api.premium.status(),
  ]);
  return { devices, passkeys, apple, subscription };
}

/** Records are read from this device, so writing that has not synced is there, and offline there is still a copy. */
export async function gather(sources: Sources): Promise<Gathered> {
  const { session, syncer, database, vault } = sources;
  const orNothing = <T>(fetching: Promise<T>): Promise<T | undefined> => fetching.catch(() => undefined);
  const [own, spaces, account, shelf] = await Promise.all([
    orNothing(session.api.account.ownThings()),
    orNothing(readSpaces(session.api)),
    orNothing(readAccount(session.api)),
    orNothing(ownDocuments(vault)),
    syncer.syncNow(),
  ]);
  const forms = await database.read((reader) => reader.all('forms'));
  const uploads = await database.read((reader) => reader.all<Upload<unknown>>('uploads'));
  const waitingFiles = uploads.filter(({ file }) => file).length;

  const unreached = [
    !(own && syncer.status.get().caughtUp) && 'Recent writing from your other devices',
    !own && 'Your conversations, memories and photos',
    !spaces && 'Your family spaces',
    !shelf && 'Your vault documents',
    !account && 'Your list of devices and passkeys',
  ];
  const missing = unreached.flatMap((what) => (what ? `${what} could not be fetched.` : []));
  if (shelf?.unopened)
    missing.push(
      `${counted(shelf.unopened, 'vault document')} could not be opened here. Unlock the vault on this device first.`,
    );
  if (waitingFiles) missing.push(`${counted(waitingFiles, 'file')} had not finished uploading.`);

  return {
    ...(own ?? { conversations: [], memories: [], photoIds: [] }),
    records: await readRecords(sources),
    spaces: spaces ?? [],
    documents: shelf?.documents ?? [],
    account: { profile: session.get().profile, ...account },
    unsent: [
      ...forms,
      ...uploads.filter(({ file }) => file?.purpose !== 'vault').map(({ details }) => details),
    ],
    missing,
  };
}
