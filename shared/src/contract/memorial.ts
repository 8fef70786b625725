import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Day, Instant, TimeOfDay, TimeZone } from '../dates';
import { Id, line, text } from '../text';
import { MemoryText } from './memories';
import { InSpace } from './spaces';

export const MOST_PHOTOS = 30;
export const MOST_STORIES = 30;

/** Empty, or a web address. People leave out the "https://". */
const WebAddress = line(500)
  .overwrite((typed) => (!typed || typed.includes('://') ? typed : `https://${typed}`))
  .refine(
    (address) =>
      !address ||
      z
        .httpUrl()
        .regex(/^[^/]+\/\/[^/@]+(\/|$)/)
        .safeParse(address).success,
    'That does not look like a web address. It should be like www.example.org/page.',
  );

const PagePhoto = z.object({ id: Id, caption: line(200) });
export type PagePhoto = z.infer<typeof PagePhoto>;

const Story = z.object({
  id: Id,
  text: MemoryText.min(1, 'One story has no words yet. Please write it or remove it.'),
  author: line(80),
  /** The memory that it was chosen from. Deleting that takes the story off the page too. */
  memoryId: Id.nullable(),
});
export type Story = z.infer<typeof Story>;

function listOf<Item extends { id: string }>(
  item: z.ZodType<Item, Item>,
  most: number,
  noun: string,
): z.ZodType<Item[], Item[]> {
  return z
    .array(item)
    .max(most, `The page has room for ${most} ${noun}. Please remove some.`)
    .refine(
      (items) => new Set(items.map(({ id }) => id)).size === items.length,
      `Two of the ${noun} are the same.`,
    );
}

/** All that the page shows. There are two of these: the family's draft, and what the owner last published. */
export const MemorialContent = z.object({
  name: line(120),
  headline: line(160),
  birthDate: Day.nullable(),
  deathDate: Day.nullable(),
  portraitId: Id.nullable(),
  /** Markdown, without HTML or images. */
  bio: text(10_000),
  photos: listOf(PagePhoto, MOST_PHOTOS, 'photos'),
  stories: listOf(Story, MOST_STORIES, 'stories'),
  showService: z.boolean(),
  serviceDate: Day.nullable(),
  serviceTime: TimeOfDay.nullable(),
  serviceTimeZone: TimeZone,
  serviceVenue: line(200),
  serviceAddress: line(300),
  serviceNotes: text(1000),
  livestreamUrl: WebAddress,
  donationCause: line(160),
  donationUrl: WebAddress,
});
export type MemorialContent = z.infer<typeof MemorialContent>;

export const VisitorMemoryFields = z.object({
  name: line(80, 'Please give your name.'),
  text: MemoryText.min(1, 'Please write a few words.'),
});

const VisitorMemory = VisitorMemoryFields.extend({ id: Id, approved: z.boolean(), createdAt: Instant });
export type VisitorMemory = z.infer<typeof VisitorMemory>;

const Memorial = z.object({
  draft: MemorialContent,
  /** Counts changes to the draft. */
  version: z.int(),
  editedByName: z.string().nullable(),
  /** The public address, while the page is published. */
  url: z.string().nullable(),
  /** The draft differs from the published page. */
  changed: z.boolean(),
  /** The published page gives one day or time for the service, and the funeral plan another. */
  contradictsPlan: z.boolean(),
  /** Shows the draft as it would be published. It works for an hour or two. */
  previewUrl: z.string(),
  acceptsMemories: z.boolean(),
  /** How many visitors' memories await the owner. */
  waiting: z.int(),
  /** The service as the funeral plan has it. None of this is public unless it is put in the draft. */
  planned: MemorialContent.pick({ serviceDate: true, serviceTime: true, serviceTimeZone: true }).extend({
    serviceVenue: z.string(),
  }),
});
export type Memorial = z.infer<typeof Memorial>;

export function differsFromPlan(page: MemorialContent, planned: Memorial['planned']): boolean {
  if (!page.showService || !planned.serviceDate) return false;
  const sameTime =
    page.serviceTime === planned.serviceTime && page.serviceTimeZone === planned.serviceTimeZone;
  return page.serviceDate !== planned.serviceDate || (planned.serviceTime !== null && !sameTime);
}

const AtVersion = InSpace.extend({ version: z.int() });
const OneVisitorMemory = InSpace.extend({ id: Id });

export const memorial = {
  get: oc
    .meta(openapi({ method: 'GET', path: '/spaces/{spaceId}/memorial' }))
    .input(InSpace)
    .output(Memorial),
  /** Changes the draft, and never the published page. */
  update: oc
    .meta(openapi({ method: 'PATCH', path: '/spaces/{spaceId}/memorial' }))
    .input(MemorialContent.partial().extend(AtVersion.shape))
    .output(Memorial),
  /** Names a version, so that an edit made a moment ago is not published unseen. */
  publish: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/memorial/publish' }))
    .input(AtVersion)
    .output(Memorial),
  unpublish: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/memorial/unpublish' }))
    .input(InSpace)
    .output(Memorial),

  acceptMemories: oc
    .meta(openapi({ method: 'PUT', path: '/spaces/{spaceId}/memorial/accepts-memories' }))
    .input(InSpace.extend({ acceptsMemories: z.boolean() }))
    .output(Memorial),
  visitorMemories: oc
    .meta(openapi({ method: 'GET', path: '/spaces/{spaceId}/memorial/memories' }))
    .input(InSpace)
    .output(z.array(VisitorMemory)),
  approveMemory: oc
    .meta(openapi({ method: 'PATCH', path: '/spaces/{spaceId}/memorial/memories/{id}' }))
    .input(OneVisitorMemory.extend({ approved: z.boolean() }))
    .output(z.void()),
  deleteMemory: oc
    .meta(openapi({ method: 'DELETE', path: '/spaces/{spaceId}/memorial/memories/{id}' }))
    .input(OneVisitorMemory)
    .output(z.void()),
};
