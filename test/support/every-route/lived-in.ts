import { randomBytes, randomUUID } from 'node:crypto';
import { addDays } from '@grief/shared/dates';
import { newKeyPair } from '@grief/shared/vault/crypto';
import { proofOf, verifierOf } from '@grief/shared/vault/wraps';
import { saveRecords } from '../clients';
import { addMember, createSpace } from '../family';
import { uploadPhoto } from '../files';
import { publishMemorial } from '../memories';
import { checkIn, entry } from '../writing';

/** What is taken to be usual, a few months after a death. */
const USUAL = {
  person: { entries: 40, checkIns: 60, conversations: 5, messages: 20 },
  family: { members: 4, tasks: 15, costs: 10, memories: 30, visitors: 8, documents: 10 },
};

export const words = (characters) =>
  'He grew far more beans than one family could eat. '.repeat(characters / 50).trim();

/** The server cannot tell this from something that a device has encrypted. */
export const sealed = (bytes = 120) => randomBytes(bytes).toString('base64');

export async function newVaultKey() {
  const { publicKey, privateKey } = await newKeyPair();
  const holder = { keyId: randomUUID(), proof: await proofOf(privateKey) };
  return { holder, key: { id: holder.keyId, publicKey, verifier: await verifierOf(holder.proof) } };
}

export async function fillAccount(server, user, times = 1) {
  const { entries, checkIns, conversations, messages } = USUAL.person;
  const many = (count, make) => Array.from({ length: count * times }, (_, index) => make(index));
  await saveRecords(
    user,
    'journalEntry',
    many(entries, () => entry(words(2000))),
  );
  await saveRecords(
    user,
    'checkIn',
    many(checkIns, (day) => checkIn(user, addDays('2024-01-01', day))),
  );
  await server.pool.query(
    `with threads as (
       insert into chat_threads (id, user_id, title, created_at, updated_at)
       select gen_random_uuid(), $1, 'A hard evening', now(), now() from generate_series(1, $2) returning id
     )
     insert into chat_messages (thread_id, position, id, role, text, status, risk, step_index, created_at)
     select id, n, gen_random_uuid(), (array['user', 'assistant'])[n % 2 + 1], $4, 'sent', 'none', 0, now()
     from threads, generate_series(0, $3 - 1) as n`,
    [user.id, conversations * times, messages, words(200)],
  );
}

async function signUpWithKey(server) {
  const [user, { holder, key }] = await Promise.all([server.signUp(), newVaultKey()]);
  await user.api.vault.keys.create({ ...key, replaces: null, evenIfInUse: false });
  return { ...user, holder };
}

/** Straight into the tables, for speed. These documents can be listed, but have no bytes. */
function fillSpace(server, spaceId, owner, times) {
  const rows = (kind) => `generate_series(1, ${USUAL.family[kind] * times}) as n`;
  return server.pool.query(
    `with tasks as (
       insert into funeral_tasks (space_id, id, title, assignee_id, "order")
       select $1, gen_random_uuid(), 'Ring the florist', $2, n from ${rows('tasks')}
     ), costs as (
       insert into funeral_costs (space_id, id, title, quote, "order")
       select $1, gen_random_uuid(), 'Flowers', 12000, n from ${rows('costs')}
     ), board as (
       insert into memories (space_id, id, author_id, text, created_at)
       select $1, gen_random_uuid(), $2, $3, now() from ${rows('memories')}
     ), visitors as (
       insert into visitor_memories (space_id, id, name, text, approved, created_at)
       select $1, gen_random_uuid(), 'A neighbour', $3, true, now() from ${rows('visitors')}
     ), stored as (
       insert into files (id, stored_as, purpose, user_id, uploaded_by, size, created_at)
       select gen_random_uuid(), gen_random_uuid(), 'vault', $2, $2, 200000, now() from ${rows('documents')}
       returning id
     ), documents as (
       insert into vault_documents (id, owner_id, key_id, sealed_key, details) select id, $2, $4, $5, $5 from stored
     )
     insert into vault_shares (document_id, space_id, owner_id, epoch, boxed_key) select id, $1, $2, 1, $5 from stored`,
    [spaceId, owner.id, words(300), owner.holder.keyId, sealed()],
  );
}

export const grantsTo = (members) =>
  members.map(({ holder }) => ({ keyId: holder.keyId, sealedKey: sealed() }));

export const newChain = (spaceId, members, epoch) => ({
  spaceId,
  epoch,
  holder: members[0].holder,
  checkValue: sealed(32),
  previousKey: null,
  evenIfInUse: true,
  grants: grantsTo(members),
});

/** A space with a plan, a board, a published memorial and shared documents. The first member owns it. */
export async function livedInFamily(server, times = 1) {
  const members = await Promise.all(
    Array.from({ length: USUAL.family.members * times }, () => signUpWithKey(server)),
  );
  const [owner, ...relatives] = members;
  const { id: spaceId } = await createSpace(owner);
  for (const relative of relatives) await addMember(owner, spaceId, relative, 'editor');
  await owner.api.vault.spaces.startEpoch(newChain(spaceId, members, 1));

  const photoId = await uploadPhoto(owner, spaceId);
  const page = await publishMemorial(owner, spaceId, {
    bio: words(1000),
    portraitId: photoId,
    photos: [{ id: photoId, caption: 'Plot fourteen' }],
    showService: true,
    serviceDate: '2025-11-21',
    serviceTime: '14:30',
  });
  await fillSpace(server, spaceId, owner, times);
  return { spaceId, members, owner, photoId, slug: page.split('/').at(-1) };
}

/** Funeral homes scattered over a box the size of England. */
export function fillDirectory(server, times = 1) {
  return server.pool.query(`
    select setseed(0);
    insert into directory_sources (name, credit, checksum, bundled) values ('invented', 'Invented', '', false);
    insert into listings (source, name, kinds, address, phone, lat, lon)
    select 'invented', initcap(left(md5(n::text), 9)) || ' Funerals', '{funeralHome}', n || ' Mill Lane',
      '+441134960' || lpad((n % 1000)::text, 3, '0'), 50.5 + random() * 5, random() * -4
    from generate_series(1, ${4000 * times}) as n`);
}
