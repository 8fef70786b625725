import { randomInt, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createORPCClient } from '@orpc/client';
import { createLink } from '../../app/src/data/api-link';

const createApi = (url, fetch) => createORPCClient(createLink(url, fetch));

/** A made-up client address, so that one test's tries do not count against another's limits. */
export const ownAddress = () => ({
  'x-forwarded-for': `127.${randomInt(1, 255)}.${randomInt(255)}.${randomInt(1, 255)}`,
});

/** Ways to use a running server as its users would. */
export function clientsOf({ url, mailFile }) {
  const client = (headers = ownAddress()) =>
    createApi(url, (address, init) =>
      fetch(address, { ...init, headers: { ...Object.fromEntries(new Headers(init.headers)), ...headers } }),
    );

  const mailTo = (address) =>
    readFileSync(mailFile, 'utf8')
      .split('\n')
      // What follows the last line break is a mail that is still being written.
      .slice(0, -1)
      .map((line) => JSON.parse(line))
      .filter(({ to }) => to === address);

  const codeFor = (address) =>
    mailTo(address)
      .findLast(({ subject }) => subject === 'Your sign-in code')
      ?.text.match(/\d{8}/)[0];

  /** A signed-in user, talking to this server. */
  function as(user) {
    const headers = { ...ownAddress(), authorization: `Bearer ${user.accessToken}` };
    return {
      ...user,
      api: client(headers),
      fetch: (path, init = {}) => fetch(url + path, { ...init, headers: { ...headers, ...init.headers } }),
    };
  }

  async function signIn(email = `${randomUUID()}@example.com`) {
    const { challengeId } = await client().auth.startEmail({ email });
    const { profile, ...tokens } = await client().auth.verifyEmail({ challengeId, code: codeFor(email) });
    return as({ ...tokens, id: profile.id, email });
  }

  /** A new user who has been through onboarding. */
  async function signUp({ email, ...answers } = {}) {
    const user = await signIn(email);
    const usual = {
      displayName: 'Margaret',
      adult: true,
      region: 'GB',
      timeZone: 'Europe/London',
      focus: [],
    };
    await user.api.profile.onboard({ consent: true, ...usual, ...answers });
    return user;
  }

  return { url, mailFile, client, mailTo, codeFor, as, signIn, signUp };
}

/** Stores private records as another of the user's devices would. Gives their ids. */
export async function saveRecords(user, kind, records) {
  const mutations = records.map(({ id = randomUUID(), ...data }) => ({
    mid: randomUUID(),
    id,
    kind,
    base: [],
    data,
  }));
  for (let start = 0; start < mutations.length; start += 200) {
    const batch = mutations.slice(start, start + 200);
    const { results } = await user.api.sync({
      userId: user.id,
      cursor: 2 ** 40,
      seen: null,
      mutations: batch,
    });
    const refused = results.find(({ status }) => status !== 'saved');
    if (refused) throw new Error(refused.problem);
  }
  return mutations.map(({ id }) => id);
}

export async function addPerson(user, fields = {}) {
  const tom = {
    name: 'Tom',
    relationship: 'partner',
    birthDate: '1951-04-17',
    deathDate: '2025-11-08',
    photoId: null,
  };
  const person = { ...tom, createdAt: new Date().toISOString(), ...fields };
  const [id] = await saveRecords(user, 'person', [person]);
  return { id, ...person };
}
