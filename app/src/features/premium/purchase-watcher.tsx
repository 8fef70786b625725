import { useEffect, type ReactNode } from 'react';
import { useOnline, useSession } from '../../data/app-services';
import { useDevice } from '../../device/context';
import { claim } from './claim';

/** Delivers a purchase that the Paywall did not see through: the app closed, or the payment took days. */
export function PurchaseWatcher(): ReactNode {
  const { store } = useDevice();
  const session = useSession();
  const online = useOnline();

  useEffect(() => {
    if (!online || !store) return;
    // Nobody asked for this, so a failure is not shown. "Restore purchase" says what is wrong.
    return store.watch((receipt) => void claim(session, store, receipt).catch(() => undefined));
  }, [online, store, session]);
  return null;
}
