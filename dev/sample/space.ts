import { newId } from '@grief/shared/ids';
import type { SampleFamily } from './family';

export async function seedSpace({ margaret, anna, david, tom, spaceId }: SampleFamily): Promise<void> {
  await margaret.api.spaces.create({ ...tom, id: spaceId, personId: tom.id });
  for (const [member, role] of [
    [anna, 'editor'],
    [david, 'viewer'],
  ] as const) {
    const { code } = await margaret.api.spaces.createInvite({ spaceId, id: newId(), role });
    await member.api.spaces.join({ code });
  }
}
