import { deviceName } from '../../core/device-names';
import { signedIn } from '../../core/procedures';

export const devices = signedIn.auth.devices.handler(async ({ context: { db, user, signInId } }) => {
  const signIns = await db
    .selectFrom('signIns')
    .select(['id', 'userAgent', 'refreshedAt'])
    .where('userId', '=', user.id)
    .orderBy((is) => is('id', '!=', signInId))
    .orderBy('refreshedAt', 'desc')
    .execute();
  return signIns.map(({ id, userAgent, refreshedAt }) => ({
    id,
    name: deviceName(userAgent),
    current: id === signInId,
    seenAt: refreshedAt,
  }));
});

export const signOutDevice = signedIn.auth.signOutDevice.handler(async ({ context: { db, user }, input }) => {
  await db.deleteFrom('signIns').where('id', '=', input.id).where('userId', '=', user.id).execute();
});
