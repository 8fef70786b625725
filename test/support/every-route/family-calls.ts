import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { invite } from '../family';
import { GARDEN_JPEG } from '../files';
import { callerFor } from './callers';
import { words } from './lived-in';

async function spaceCalls(server, { spaceId, members: [owner, relative] }) {
  const [member, editor, invited] = [owner, relative, await server.signUp()].map(callerFor);
  const { id: inviteId, code } = await invite(owner, spaceId);
  const tom = {
    title: 'For Dad',
    name: 'Tom',
    birthDate: '1951-04-17',
    deathDate: '2025-11-08',
    photoId: null,
  };
  return {
    'spaces.list': member(),
    'spaces.create': member({ ...tom, id: randomUUID(), personId: randomUUID() }),
    'spaces.get': member({ spaceId }),
    'spaces.update': member({ ...tom, spaceId }),
    'spaces.delete': member({ spaceId }),
    'spaces.changeRole': member({ spaceId, userId: relative.id, role: 'viewer' }),
    'spaces.removeMember': member({ spaceId, userId: relative.id }),
    'spaces.handOver': member({ spaceId, userId: relative.id }),
    'spaces.leave': editor({ spaceId }),
    'spaces.listInvites': member({ spaceId, holder: owner.holder }),
    'spaces.createInvite': member({
      spaceId,
      id: randomUUID(),
      role: 'editor',
      forName: 'Anna',
      holder: owner.holder,
    }),
    'spaces.revokeInvite': member({ spaceId, id: inviteId }),
    'spaces.previewInvite': invited({ code }),
    'spaces.join': invited({ code }),
    'spaces.events': member(),
  };
}

async function funeralCalls({ spaceId, owner }) {
  const member = callerFor(owner);
  const { tasks, costs } = await owner.api.funeral.get({ spaceId });
  const service = { date: '2025-11-21', time: '14:30', timeZone: 'Europe/London', venue: 'St Chad’s' };
  const task = {
    spaceId,
    title: 'Order the flowers',
    assigneeId: owner.id,
    due: '2025-11-18',
    status: 'doing',
  };
  const cost = { spaceId, title: 'Flowers', quote: 12_000, actual: 13_500, paidBy: 'Anna', repaid: false };
  return {
    'funeral.get': member({ spaceId }),
    'funeral.updatePlan': member({ spaceId, ...service, officiant: 'Jo', budget: 400_000, currency: 'GBP' }),
    'funeral.saveNotes': member({ spaceId, notes: words(500), notesVersion: 0 }),
    'funeral.timeZones': member(),
    'funeral.createTask': member({ ...task, id: randomUUID() }),
    'funeral.updateTask': member({ ...task, id: tasks[0].id }),
    'funeral.moveTask': member({ spaceId, id: tasks[1].id, beforeId: tasks[0].id }),
    'funeral.deleteTask': member({ spaceId, id: tasks[0].id }),
    'funeral.createCost': member({ ...cost, id: randomUUID() }),
    'funeral.updateCost': member({ ...cost, id: costs[0].id }),
    'funeral.deleteCost': member({ spaceId, id: costs[0].id }),
  };
}

async function boardCalls({ spaceId, owner, photoId }) {
  const member = callerFor(owner);
  const [{ id, position }] = (await owner.api.memories.list({ spaceId })).memories;
  const bytes = readFileSync(GARDEN_JPEG);
  const offer = { id: randomUUID(), purpose: 'photo', spaceId, mime: 'image/jpeg', size: bytes.length };
  const { token } = await owner.api.files.offer(offer);
  return {
    'memories.list': member({ spaceId, before: position + 1, limit: 20 }),
    'memories.get': member({ spaceId, id }),
    'memories.add': member({ spaceId, id: randomUUID(), text: words(300), photoId }),
    'memories.update': member({ spaceId, id, version: 0, text: words(350), photoId }),
    'memories.delete': member({ spaceId, id }),
    'files.offer': member(offer),
    'PUT /api/files': member({}, { bytes, headers: { 'content-type': offer.mime, 'x-upload-token': token } }),
    'GET /api/photos/:id/:size': member({ id: photoId, size: 'thumbnail' }),
  };
}

export async function familyCalls({ server }, family) {
  return {
    ...(await spaceCalls(server, family)),
    ...(await funeralCalls(family)),
    ...(await boardCalls(family)),
  };
}
