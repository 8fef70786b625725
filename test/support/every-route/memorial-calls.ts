import { randomUUID } from 'node:crypto';
import { anyone, callerFor } from './callers';
import { words } from './lived-in';
import { Verbatim } from './requests';

const pageCalls = (route, address, id) => ({
  [`GET ${route}`]: anyone(address),
  [`GET ${route}/`]: anyone(address),
  [`GET ${route}/photos/:id`]: anyone({ ...address, id }),
  [`GET ${route}/photos/:id/:size`]: anyone({ ...address, id, size: 'thumbnail' }),
  [`GET ${route}/service.ics`]: anyone(address),
});

const formCalls = (route, slug, fields) => ({
  [`GET ${route}`]: anyone({ slug, memory: fields.memory }),
  [`POST ${route}`]: anyone({ slug, ...fields }, { isForm: true }),
  [`GET ${route}/sent`]: anyone({ slug }),
});

export async function memorialCalls(_stage, { spaceId, owner, photoId, slug }) {
  const member = callerFor(owner);
  const { memorial, memories } = owner.api;
  const { draft, version, previewUrl } = await memorial.acceptMemories({ spaceId, acceptsMemories: true });
  const [{ id }] = await memorial.visitorMemories({ spaceId });
  const [{ id: memoryId, text }] = (await memories.list({ spaceId })).memories;
  const stories = [{ id: randomUUID(), text, author: 'Anna', memoryId }];
  const preview = { spaceId, userId: owner.id, pass: previewUrl.split('/').at(-1) };
  return {
    'memorial.get': member({ spaceId }),
    'memorial.update': member({ ...draft, spaceId, version, stories }),
    'memorial.publish': member({ spaceId, version }),
    'memorial.unpublish': member({ spaceId }),
    'memorial.acceptMemories': member({ spaceId, acceptsMemories: false }),
    'memorial.visitorMemories': member({ spaceId }),
    'memorial.approveMemory': member({ spaceId, id, approved: false }),
    'memorial.deleteMemory': member({ spaceId, id }),
    ...pageCalls('/m/:slug', { slug }, photoId),
    ...pageCalls('/m/preview/:spaceId/:userId/:pass', preview, photoId),
    ...formCalls('/m/:slug/memories', slug, { name: 'Sheila', text: words(300) }),
    ...formCalls('/m/:slug/report', slug, { reason: words(100), email: 'sheila@example.com', memory: id }),
    'GET /m/fonts/literata-regular.woff2': anyone(),
    'GET /m/*': anyone({ '*': new Verbatim('no/such/page') }, { status: 404 }),
  };
}
