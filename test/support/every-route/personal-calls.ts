import { randomUUID } from 'node:crypto';
import { entry } from '../writing';
import { anyone, callerFor } from './callers';
import { words } from './lived-in';

async function aiCalls(owner) {
  const member = callerFor(owner);
  const [{ id: threadId }] = (await owner.api.chat.list({ kind: 'free' })).threads;
  const [{ id: sessionTemplateId }] = await owner.api.chat.templates();
  return {
    'chat.usage': member(),
    'chat.templates': member(),
    'chat.send': member({ threadId, messageId: randomUUID(), text: words(200) }),
    'chat.preload': member({ threadId, sessionTemplateId }),
    'chat.skipStep': member({ threadId: randomUUID(), sessionTemplateId, stepIndex: 0 }),
    'chat.list': member({ kind: 'free', limit: 50 }),
    'chat.get': member({ threadId, from: 0 }),
    'chat.remove': member({ threadId }),
    'crisis.referrals': anyone(),
    'tributes.draft': member({
      id: randomUUID(),
      type: 'eulogy',
      forBaby: false,
      answers: { name: 'Tom', speaker: 'His wife', story: words(200) },
      tone: 'warm',
      targetWords: 300,
    }),
    'carePlan.suggest': member({
      id: randomUUID(),
      focus: ['emotional'],
      relationship: 'partner',
      daysSince: 60,
      moods: [2],
      emotions: ['Lonely'],
      had: ['a-short-walk'],
    }),
  };
}

export async function personalCalls({ server }, { owner }) {
  const member = callerFor(owner);
  const userId = owner.id;
  const { head } = await owner.api.sync({ userId, cursor: 2 ** 40, seen: null, mutations: [] });
  const edit = { mid: randomUUID(), id: randomUUID(), kind: 'journalEntry', base: [randomUUID()] };
  const data = entry(words(2000), { tags: ['garden'] });
  const track = (await owner.api.audio.list()).find(({ premium }) => premium);
  const preflight = { origin: server.url, 'access-control-request-method': 'POST' };
  return {
    ...(await aiCalls(owner)),
    sync: member({ userId, cursor: head.seq, seen: head, mutations: [{ ...edit, data }] }),
    'articles.list': member({ version: 'an older one' }),
    'audio.list': member(),
    'GET /api/audio/:id/recording': anyone(
      { id: track.id, pass: track.url.split('pass=')[1] },
      { headers: { range: 'bytes=0-65535' } },
    ),
    'finder.search': member({
      place: 'Leeds',
      country: 'GB',
      lat: 53.8,
      lon: -1.5,
      radiusKm: 25,
      kind: 'funeralHome',
    }),
    'GET /api/health': anyone(),
    'GET /api/openapi.json': anyone(),
    'GET /*': anyone({ '*': 'journal' }),
    'OPTIONS *': anyone({ '*': 'journal' }, { headers: preflight }),
  };
}
