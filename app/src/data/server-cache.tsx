import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { SWRConfig, useSWRConfig, type Middleware, type ScopedMutator, type SWRConfiguration } from 'swr';
import { useDevice } from '../device/context';
import { onForeground } from './foreground';

/** One user's fetched data, in memory. */
export function ServerCache({ children }: { children: ReactNode }): ReactNode {
  const { network } = useDevice();
  const fetching = {
    provider: () => new Map(),
    isOnline: network.isOnline,
    initFocus: onForeground,
    initReconnect: (refetch: () => void) => network.subscribe(() => network.isOnline() && refetch()),
  };
  return (
    <SWRConfig value={fetching}>
      <QuietOnceClosed>{children}</QuietOnceClosed>
    </SWRConfig>
  );
}

/** An upload or a save may end after its user has signed out, and SWR's `mutate` throws once its cache has gone. */
function QuietOnceClosed({ children }: { children: ReactNode }): ReactNode {
  const { mutate } = useSWRConfig();
  const { config, open } = useMemo(() => guardMutations(mutate), [mutate]);
  useLayoutEffect(() => open(), [open]);
  return <SWRConfig value={config}>{children}</SWRConfig>;
}

function guardMutations(mutateAny: ScopedMutator): { config: SWRConfiguration; open(): () => void } {
  let closed = false;
  function guard<Mutate extends (...args: never[]) => Promise<unknown>>(mutate: Mutate): Mutate {
    return ((...args) => (closed ? Promise.resolve() : mutate(...args))) as Mutate;
  }
  const guardEachHook: Middleware = (useNext) =>
    function useGuarded(...args) {
      const swr = useNext(...args);
      const mutate = useMemo(() => guard(swr.mutate), [swr.mutate]);
      // Spreading would read every field, and SWR draws a screen again for each field that it has read.
      return Object.assign(swr, { mutate });
    };
  const config = { mutate: guard(mutateAny), use: [guardEachHook] };
  return {
    config,
    open() {
      closed = false;
      return () => void (closed = true);
    },
  };
}
