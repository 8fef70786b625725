import type { Session } from '../../data/session';
import type { Receipt, Store } from '../../device/abilities/accounts';

/** Brings `profile.premium` up to date, which is what unlocks every other screen. */
export async function reloadProfile(session: Session): Promise<void> {
  session.setProfile(await session.api.profile.get());
}

/** A purchase is finished only once the server has it, so one that was cut short comes round again. */
export async function claim(session: Session, store: Store, receipt: Receipt): Promise<void> {
  await session.api.premium.claim({ store: store.name, token: receipt.token });
  await reloadProfile(session);
  await receipt.finish().catch(() => undefined);
}

/** Finds premium wherever it was bought: in this device's store, or through another device. */
export async function restore(session: Session, store: Store | null): Promise<void> {
  const claimAll = async (from: Store): Promise<PromiseSettledResult<void>[]> =>
    Promise.allSettled((await from.restore()).map((receipt) => claim(session, from, receipt)));
  const outcomes = store ? await claimAll(store).catch((reason: unknown) => [{ reason }]) : [];

  const { premium } = await session.api.premium.refresh();
  await reloadProfile(session);
  const failure = outcomes.find((outcome) => 'reason' in outcome);
  if (!premium && failure) throw failure.reason;
}
