import { signedIn, type UserContext } from '../../core/procedures';
import { issuePass } from './passes';
import { TRACKS } from './tracks';

async function urlOf(context: UserContext, id: string, premium: boolean): Promise<string | null> {
  const path = `/api/audio/${id}/recording`;
  if (!premium) return path;
  return context.user.premium ? `${path}?pass=${await issuePass(context, context.user.id, id)}` : null;
}

export const audio = {
  list: signedIn.audio.list.handler(({ context }) =>
    Promise.all(
      TRACKS.map(async (track) => ({ ...track, url: await urlOf(context, track.id, track.premium) })),
    ),
  ),
};
