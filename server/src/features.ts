import type { FastifyInstance } from 'fastify';
import { open } from './core/procedures';
import type { Services } from './core/services';
import { account } from './features/account/router';
import { applePlugin } from './features/apple/plugin';
import { apple } from './features/apple/router';
import { articles } from './features/articles/router';
import { audioPlugin } from './features/audio/plugin';
import { audio } from './features/audio/router';
import { authPlugin } from './features/auth/plugin';
import { auth } from './features/auth/router';
import { carePlan } from './features/care-plan/router';
import { chat } from './features/chat/router';
import { crisisPlugin } from './features/crisis/plugin';
import { crisis } from './features/crisis/router';
import { filesPlugin } from './features/files/plugin';
import { files } from './features/files/router';
import { finderPlugin } from './features/finder/plugin';
import { finder } from './features/finder/router';
import { funeral } from './features/funeral/router';
import { memorialPlugin } from './features/memorial/plugin';
import { memorial } from './features/memorial/router';
import { memories } from './features/memories/router';
import { passkeysPlugin } from './features/passkeys/plugin';
import { passkeys } from './features/passkeys/router';
import { premiumPlugin } from './features/premium/plugin';
import { premium } from './features/premium/router';
import { profile } from './features/profile/router';
import { spaces } from './features/spaces/router';
import { syncPlugin } from './features/sync/plugin';
import { sync } from './features/sync/router';
import { tributes } from './features/tributes/router';
import { vaultPlugin } from './features/vault/plugin';
import { vault } from './features/vault/router';
import { webPlugin } from './features/web/plugin';

export const router = open.router({
  account,
  apple,
  articles,
  audio,
  auth,
  carePlan,
  chat,
  crisis,
  files,
  finder,
  funeral,
  memorial,
  memories,
  passkeys,
  premium,
  profile,
  spaces,
  sync,
  tributes,
  vault,
});

/** What features add beside the contract: pages, file routes, jobs and work at start-up. */
export const plugins: ((http: FastifyInstance, services: Services) => void | Promise<void>)[] = [
  applePlugin,
  audioPlugin,
  authPlugin,
  crisisPlugin,
  filesPlugin,
  finderPlugin,
  memorialPlugin,
  passkeysPlugin,
  premiumPlugin,
  syncPlugin,
  vaultPlugin,
  webPlugin,
];
