import { randomUUID } from 'node:crypto';

/** A space for Tom that `owner` is alone in. */
export function createSpace(owner, fields = {}) {
  const tom = { name: 'Tom', birthDate: '1951-04-17', deathDate: '2025-11-08' };
  return owner.api.spaces.create({ id: randomUUID(), ...tom, ...fields });
}

export const invite = (owner, spaceId, role = 'editor') =>
  owner.api.spaces.createInvite({ spaceId, id: randomUUID(), role, holder: owner.holder });

export async function addMember(owner, spaceId, user, role) {
  const { code } = await invite(owner, spaceId, role);
  await user.api.spaces.join({ code });
  return user;
}

/** Three new accounts in one space: Margaret owns it, Anna is an editor and David a viewer. */
export async function createFamily(server, fields = {}) {
  const [owner, editor, viewer] = await Promise.all(
    ['Margaret', 'Anna', 'David'].map((displayName) => server.signUp({ displayName })),
  );
  const { id: spaceId } = await createSpace(owner, fields);
  await addMember(owner, spaceId, editor, 'editor');
  await addMember(owner, spaceId, viewer, 'viewer');
  return { spaceId, owner, editor, viewer };
}
