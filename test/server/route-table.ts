import { randomBytes, randomUUID } from 'node:crypto';
import { invite } from '../support/family';
import { uploadFile, uploadPhoto } from '../support/files';

export const MEMBERS = ['owner', 'editor', 'viewer'];
const EDITORS = ['owner', 'editor'];
const OWNER = ['owner'];

const newLine = () => ({ id: randomUUID(), title: 'Flowers' });
const newMemory = () => ({ id: randomUUID(), text: 'His laugh' });
const aMemory = ({ relative, spaceId }) => relative.api.memories.add({ spaceId, ...newMemory() });
const aMember = ({ relative }) => ({ userId: relative.id, role: 'viewer' });

const existing = (create) =>
  async function ({ owner, spaceId }) {
    const line = newLine();
    await owner.api.funeral[create]({ spaceId, ...line });
    return line;
  };
const [aTask, aCost] = [existing('createTask'), existing('createCost')];

/** The server cannot tell these from real ciphertext. */
const sealed = () => randomBytes(32).toString('base64');
const grantTo = ({ holder }) => ({ keyId: holder.keyId, sealedKey: sealed() });

function firstEpoch({ caller, owner, editor, viewer, relative }) {
  const grants = [owner, editor, viewer, relative].map(grantTo);
  const { holder } = caller;
  return { holder, epoch: 1, checkValue: sealed(), previousKey: null, evenIfInUse: false, grants };
}

async function withSpaceKey(family) {
  const { db, owner, caller, spaceId } = family;
  if (!(await db.selectFrom('vaultEpochs').select('epoch').executeTakeFirst()))
    await owner.api.vault.spaces.startEpoch({ spaceId, ...firstEpoch({ ...family, caller: owner }) });
  return { holder: caller.holder, epoch: 1 };
}

async function aMissingGrant(family) {
  const key = await withSpaceKey(family);
  await family.db.deleteFrom('vaultGrants').where('userId', '=', family.relative.id).execute();
  return { ...key, grants: [grantTo(family.relative)] };
}

export async function addDocument(user) {
  const id = await uploadFile(user, randomBytes(40), { purpose: 'vault' });
  await user.api.vault.documents.create({ id, ...grantTo(user), details: sealed() });
  return id;
}

async function ownDocument(family) {
  return { ...(await withSpaceKey(family)), id: family.caller.documentId, boxedKey: sealed() };
}

async function aSharedDocument(family) {
  const { relative, spaceId } = family;
  const share = await ownDocument({ ...family, caller: relative });
  await relative.api.vault.spaces.share({ spaceId, ...share });
  return { id: share.id };
}

/** Who may use each route of a space, and the input that it takes beside `spaceId`. */
export const IN_A_SPACE = {
  'spaces.get': [MEMBERS],
  'spaces.leave': [MEMBERS],
  'spaces.update': [OWNER, () => ({ name: 'Thomas' })],
  'spaces.delete': [OWNER],
  'spaces.changeRole': [OWNER, aMember],
  'spaces.removeMember': [OWNER, aMember],
  'spaces.handOver': [OWNER, aMember],
  'spaces.listInvites': [OWNER],
  'spaces.createInvite': [OWNER, () => ({ id: randomUUID(), role: 'editor' })],
  'spaces.revokeInvite': [OWNER, ({ owner, spaceId }) => invite(owner, spaceId)],

  'funeral.get': [MEMBERS],
  'funeral.updatePlan': [EDITORS, () => ({ venue: 'St Chad’s' })],
  'funeral.saveNotes': [EDITORS, () => ({ notes: 'No black', notesVersion: 0 })],
  'funeral.createTask': [EDITORS, newLine],
  'funeral.updateTask': [EDITORS, aTask],
  'funeral.moveTask': [
    EDITORS,
    async (family) => ({ ...(await aTask(family)), beforeId: (await aTask(family)).id }),
  ],
  'funeral.deleteTask': [EDITORS, aTask],
  'funeral.createCost': [EDITORS, newLine],
  'funeral.updateCost': [EDITORS, aCost],
  'funeral.deleteCost': [EDITORS, aCost],

  'files.offer': [MEMBERS, () => ({ id: randomUUID(), purpose: 'photo', mime: 'image/jpeg', size: 9 })],

  'memories.list': [MEMBERS],
  'memories.get': [MEMBERS, aMemory],
  'memories.add': [MEMBERS, newMemory],
  'memories.update': [EDITORS, aMemory],
  'memories.delete': [OWNER, aMemory],

  'memorial.get': [MEMBERS],
  'memorial.update': [EDITORS, () => ({ version: 0, headline: 'Dad' })],
  'memorial.publish': [OWNER, () => ({ version: 0 })],
  'memorial.unpublish': [OWNER],
  'memorial.acceptMemories': [OWNER, () => ({ acceptsMemories: true })],
  'memorial.visitorMemories': [OWNER],
  'memorial.approveMemory': [OWNER, () => ({ id: randomUUID(), approved: true })],
  'memorial.deleteMemory': [OWNER, () => ({ id: randomUUID() })],

  'vault.spaces.startEpoch': [EDITORS, firstEpoch],
  'vault.spaces.grant': [MEMBERS, aMissingGrant],
  'vault.spaces.confirmKey': [
    MEMBERS,
    ({ caller, relative }) => ({ holder: caller.holder, keyId: relative.holder.keyId }),
  ],
  'vault.spaces.remind': [MEMBERS],
  'vault.spaces.share': [EDITORS, ownDocument],
  'vault.spaces.unshare': [MEMBERS, ({ caller }) => ({ id: caller.documentId })],

  'GET /api/vault/documents/:id/contents': [MEMBERS, aSharedDocument],
  'GET /api/photos/:id/:size': [
    MEMBERS,
    async ({ relative, spaceId }) => ({ id: await uploadPhoto(relative, spaceId), size: 'small' }),
  ],
};

const under = (part, names) => names.split(' ').map((name) => `${part}.${name}`);

/** Routes that need a sign-in and name no space, so no role bears on them. */
export const SIGNED_IN = [
  ...under('account', 'ownThings contributions delete'),
  ...under('apple', 'prove link status'),
  'articles.list',
  'audio.list',
  ...under('auth', 'prove startEmailChange changeEmail devices signOutDevice'),
  'carePlan.suggest',
  ...under('chat', 'usage templates send preload skipStep list get remove'),
  'finder.search',
  'funeral.timeZones',
  ...under('passkeys', 'prove startAdding add list remove'),
  ...under('premium', 'status claim refresh'),
  ...under('profile', 'get onboard update reminderCalendar'),
  ...under('spaces', 'list create previewInvite join events'),
  'sync',
  'tributes.draft',
  'vault.state',
  ...under('vault.documents', 'list create describe remove rewrap'),
  ...under('vault.keys', 'create setSheet setContact'),
  ...under('vault.requests', 'create read answer close'),
  // Its token comes from `files.offer`, which checks the role.
  'PUT /api/files',
];

const memorialPages = (page) =>
  ['', '/', '/photos/:id', '/photos/:id/:size', '/service.ics'].map((path) => `GET ${page}${path}`);
const form = (path) => [`GET ${path}`, `POST ${path}`, `GET ${path}/sent`];

/** Routes that need no sign-in. They are public, or carry their own proof: a code, a pass or a signature. */
export const OPEN = [
  'account.operator',
  ...under('apple', 'nonce exchange'),
  ...under('auth', 'startEmail verifyEmail refresh signOut'),
  'crisis.referrals',
  ...under('passkeys', 'startSignIn signIn'),
  'GET /api/health',
  'GET /api/openapi.json',
  'GET /api/audio/:id/recording',
  'POST /api/premium/notifications/apple',
  'POST /api/premium/notifications/google',
  ...memorialPages('/m/:slug'),
  ...memorialPages('/m/preview/:spaceId/:userId/:pass'),
  ...form('/m/:slug/memories'),
  ...form('/m/:slug/report'),
];
