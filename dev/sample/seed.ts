import type { Server } from '@grief/server/server';
import { seedChats } from './chats';
import { createSampleFamily, SAMPLE_EMAIL } from './family';
import { seedMemories } from './memories';
import { seedSpace } from './space';
import { seedTributes } from './tributes';
import { seedWriting } from './writing';

/** Fills a new development database with two months of one family's life. */
export async function seedSample(server: Server): Promise<void> {
  const { db } = server.services;
  if (await db.selectFrom('users').select('id').where('email', '=', SAMPLE_EMAIL).executeTakeFirst()) return;
  const family = await createSampleFamily(server);
  for (const seed of [seedWriting, seedChats, seedTributes, seedSpace, seedMemories]) await seed(family);
  // The sign-ins that seeding used would show in the list of devices.
  await db.deleteFrom('signIns').where('userAgent', '=', '').execute();
}
