import { account } from './contract/account';
import { apple } from './contract/apple';
import { articles } from './contract/articles';
import { audio } from './contract/audio';
import { auth } from './contract/auth';
import { carePlan } from './contract/care-plan';
import { chat } from './contract/chat';
import { crisis } from './contract/crisis';
import { files } from './contract/files';
import { finder } from './contract/finder';
import { funeral } from './contract/funeral';
import { memorial } from './contract/memorial';
import { memories } from './contract/memories';
import { passkeys } from './contract/passkeys';
import { premium } from './contract/premium';
import { profile } from './contract/profile';
import { spaces } from './contract/spaces';
import { sync } from './contract/sync';
import { tributes } from './contract/tributes';
import { vault } from './contract/vault';

/** The whole API. The server implements it and the app's client is made from it. */
export const contract = {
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
};
