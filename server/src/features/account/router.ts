import { readConversations } from '../../core/chat-threads';
import { ownMemories } from '../../core/own-memories';
import { open, signedIn } from '../../core/procedures';
import { contributions, deleteAccount } from './delete';

const EXPORTS = { name: 'exports', tries: 20, minutes: 60 };

export const account = {
  operator: open.account.operator.handler(({ context }) => ({ email: context.config.OPERATOR_EMAIL })),

  ownThings: signedIn.account.ownThings.handler(async ({ context: { db, user, clock, limits } }) => {
    await limits.spend(EXPORTS, user.id);
    return {
      conversations: await readConversations(db, user.id, clock.now()),
      ...(await ownMemories(db, user.id)),
    };
  }),

  contributions,
  delete: deleteAccount,
};
