import { UPLOAD_TOKEN_HEADER } from '@grief/shared/contract/files';
import type { PagePhoto, Story } from '@grief/shared/contract/memorial';
import { addDays } from '@grief/shared/dates';
import { newId } from '@grief/shared/ids';
import { paint } from './brushes';
import type { SampleFamily } from './family';
import { SCENES } from './scenes';

interface Sample {
  by: 'margaret' | 'anna' | 'david';
  /** Days after Tom died. */
  day: number;
  text: string;
  picture?: [scene: keyof typeof SCENES, caption: string];
}

const MEMORIES: Sample[] = [
  {
    by: 'david',
    day: 6,
    text: 'Same bench every Saturday, same flask. He clapped the other side as well, which I found mortifying at twelve.',
    picture: ['cricket', 'His bench at the cricket club'],
  },
  {
    by: 'anna',
    day: 9,
    text: 'When I rang from university to say I was failing and wanted to come home, he drove three hours, took me for chips, and never mentioned it. Then he asked whether I wanted a lift home or a lift back. I went back.',
  },
  {
    by: 'margaret',
    day: 15,
    text: 'He said it was a short cut. It was eleven miles.',
    picture: ['moor', 'The short cut, above Goathland'],
  },
  {
    by: 'margaret',
    day: 27,
    text: 'The first sweet peas of the year always turned up on the kitchen sill in a jam jar. He never once said they were for me.',
    picture: ['sweetPeas', 'The first sweet peas'],
  },
  {
    by: 'anna',
    day: 41,
    text: 'Whitby, every August. He counted the steps up to the abbey out loud and got a different number each time.',
    picture: ['harbour', 'Whitby, every August'],
  },
  {
    by: 'david',
    day: 52,
    text: 'I found a tin in the shed labelled "String, too short to use". It was full.',
  },
  {
    by: 'margaret',
    day: 59,
    text: 'Plot fourteen, last July. He went up for ten minutes and came back at dusk.',
    picture: ['allotment', 'Plot fourteen'],
  },
];

const BIOGRAPHY = `Tom was born in Leeds in the spring of 1951, and never saw much reason to live anywhere else. He was the boy who took the wireless apart, and he grew into the man the whole street came to when something would not start.

He met Margaret at a dance that neither of them had wanted to go to. They had two children, Anna and David, who were taught to ride a bicycle, wire a plug and lose at dominoes with good grace.

# Plot fourteen

He took on the allotment for a year, to see how he liked it, and kept it for thirty. He grew far more runner beans than one family could eat, and left the rest on doorsteps without knocking.

He liked brass bands, strong tea and being early. He did not like a fuss, and would have had something to say about this page.`;

const VISITORS = [
  {
    name: 'Derek, plot fifteen',
    text: 'Twenty years over the same fence, and he never told me I was doing it wrong. He just did it right where I could see. We are keeping his beds weeded.',
  },
  {
    name: 'Priya Nair',
    text: 'Tom was the first person to knock when we moved in. He brought beans and left having mended the gate. Thinking of you all.',
  },
  {
    name: 'Colin',
    text: 'We were at school together. I have only just heard, and I am so sorry. He once carried my cornet home through the snow.',
  },
];

type Member = SampleFamily['margaret'];

async function upload(
  { server, spaceId }: SampleFamily,
  by: Member,
  scene: keyof typeof SCENES,
): Promise<string> {
  const [id, mime, payload] = [newId(), 'image/jpeg' as const, await paint(SCENES[scene])];
  const { token } = await by.api.files.offer({ id, purpose: 'photo', spaceId, mime, size: payload.length });
  const headers = { ...by.headers, 'content-type': mime, [UPLOAD_TOKEN_HEADER]: String(token) };
  const { statusCode, body } = await server.http.inject({
    method: 'PUT',
    url: '/api/files',
    headers,
    payload,
  });
  if (statusCode !== 204) throw new Error(`A sample picture was refused: ${body}`);
  return id;
}

async function seedBoard(family: SampleFamily): Promise<{ photos: PagePhoto[]; stories: Story[] }> {
  const { server, spaceId, tom } = family;
  const photos: PagePhoto[] = [];
  const stories: Story[] = [];
  for (const { by, day, text, picture } of MEMORIES) {
    const photo = picture && { id: await upload(family, family[by], picture[0]), caption: picture[1] };
    const { id, authorName } = await family[by].api.memories.add({
      spaceId,
      id: newId(),
      text,
      photoId: photo?.id,
    });
    const createdAt = `${addDays(tom.deathDate, day)}T12:00:00Z`;
    await server.services.db.updateTable('memories').set({ createdAt }).where('id', '=', id).execute();
    if (photo) photos.unshift(photo);
    else stories.push({ id, text, author: authorName, memoryId: id });
  }
  return { photos, stories };
}

/** The newest is left for Margaret to approve. */
async function seedVisitors({ server, margaret, spaceId }: SampleFamily, pageUrl: string): Promise<void> {
  const { memorial } = margaret.api;
  await memorial.acceptMemories({ spaceId, acceptsMemories: true });
  for (const payload of VISITORS)
    await server.http.inject({ method: 'POST', url: `${pageUrl}/memories`, payload });
  for (const { id } of (await memorial.visitorMemories({ spaceId })).slice(1))
    await memorial.approveMemory({ spaceId, id, approved: true });
}

export async function seedMemories(family: SampleFamily): Promise<void> {
  const { margaret, spaceId } = family;
  const { spaces, memorial } = margaret.api;
  await spaces.update({ spaceId, photoId: await upload(family, margaret, 'portrait') });
  const { version } = await memorial.update({
    ...(await seedBoard(family)),
    ...(await memorial.get({ spaceId })).planned,
    spaceId,
    version: 0,
    headline: 'Husband, dad, and grower of far too many runner beans',
    bio: BIOGRAPHY,
    showService: true,
    serviceNotes: 'Tom asked for no black, and no fuss. Tea afterwards at the cricket club.',
    donationCause: 'The allotment society, for its school plot',
    donationUrl: 'https://example.org/give',
  });
  await seedVisitors(family, String((await memorial.publish({ spaceId, version })).url));
}
