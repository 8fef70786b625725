import { router } from '@grief/server/features';
import type { RequestContext } from '@grief/server/core/procedures';
import { beginSignIn, userWithEmail } from '@grief/server/core/sign-ins';
import type { Server } from '@grief/server/server';
import { addDays, localDay } from '@grief/shared/dates';
import { newId } from '@grief/shared/ids';
import type { DataOf, Kind } from '@grief/shared/records/kinds';
import type { Person } from '@grief/shared/records/person';
import { createRouterClient, type RouterClient } from '@orpc/server';

export const SAMPLE_EMAIL = 'margaret@example.com';

interface SampleUser {
  id: string;
  /** The real routes, called as this user. */
  api: RouterClient<typeof router>;
  /** For routes outside the contract, through `server.http.inject`. */
  headers: { authorization: string };
  save<K extends Kind>(kind: K, records: { id?: string; data: DataOf<K> }[]): Promise<void>;
}

/** Margaret, 71, of Leeds, whose husband Tom died two months ago, and their children Anna and David. */
export interface SampleFamily {
  server: Server;
  margaret: SampleUser;
  anna: SampleUser;
  david: SampleUser;
  tom: Person & { id: string; deathDate: string };
  /** The id for the family's space. */
  spaceId: string;
}

async function signUp({ services }: Server, email: string, displayName: string): Promise<SampleUser> {
  const headers = { authorization: '' };
  const context = { ...services, request: { headers, ip: '127.0.0.1' } } as RequestContext;
  const { accessToken, profile } = await beginSignIn(
    context,
    await userWithEmail(services.db, email, new Date()),
  );
  headers.authorization = `Bearer ${accessToken}`;

  const api = createRouterClient(router, { context });
  await api.profile.onboard({
    consent: true,
    displayName,
    adult: true,
    region: 'GB',
    timeZone: 'Europe/London',
    focus: ['emotional', 'practical'],
  });
  return {
    id: profile.id,
    api,
    headers,
    async save(kind, records) {
      const mutations = records.map(({ id = newId(), data }) => ({ mid: newId(), id, kind, base: [], data }));
      const reply = await api.sync({ userId: profile.id, cursor: 0, seen: null, mutations });
      const refused = reply.reset ? undefined : reply.results.find((result) => result.status === 'invalid');
      if (refused) throw new Error(`A sample ${kind} was refused: ${refused.problem}`);
    },
  };
}

export async function createSampleFamily(server: Server): Promise<SampleFamily> {
  const margaret = await signUp(server, SAMPLE_EMAIL, 'Margaret');
  const tom = {
    id: newId(),
    name: 'Tom',
    relationship: 'partner',
    birthDate: '1951-04-17',
    deathDate: addDays(localDay(), -62),
    photoId: null,
    createdAt: new Date().toISOString(),
  } as const;
  await margaret.save('person', [{ id: tom.id, data: tom }]);
  const anna = await signUp(server, 'anna@example.com', 'Anna');
  const david = await signUp(server, 'david@example.com', 'David');
  return { server, margaret, anna, david, tom, spaceId: newId() };
}
