import { signedIn } from '../../core/procedures';
import { details } from './details';
import { invites } from './invites';
import { joining } from './joining';
import { members } from './members';

export const spaces = {
  ...details,
  ...members,
  ...invites,
  ...joining,
  events: signedIn.spaces.events.handler(({ context, signal }) => {
    // Kept alive after its stream ended, the connection would hold up a server that is stopping.
    context.reply.header('connection', 'close');
    // Asks nginx not to hold the events back.
    context.reply.header('x-accel-buffering', 'no');
    return context.events.open(context.signInId, signal);
  }),
};
