import { useEffect, type ReactNode } from 'react';
import useSWR from 'swr';
import { useHints } from '../../data/live';
import { useResumeUploads } from '../../data/uploads/hooks';
import { useProfile } from '../../data/user-data';
import { useKeyring, useVault, useVaultState } from '../../data/vault/hooks';
import { needsTending, requestsToAnswer } from '../../data/vault/standing';
import { useDevice } from '../../device/context';

/** The vault's work on every screen. It loads no cryptography until there is something to do. */
export function KeyGranter(): ReactNode {
  const { load, refresh, uploads } = useVault();
  const { toast } = useDevice();
  const userId = useProfile().id;
  const state = useVaultState().data;
  const kept = useKeyring().data;

  useResumeUploads(uploads);
  useHints((news) => {
    if (!news || ['vault', 'members', 'details'].includes(news.topic)) void refresh();
  });

  // SWR tries again after a failure, and on each return to the app or the network.
  const due = state && kept && needsTending(state, kept);
  useSWR(due ? ['vault/tending', state] : null, async () => {
    await (await load()).tend();
    await refresh();
  });

  const [asking] = state && kept ? requestsToAnswer(state, kept.keys) : [];
  const words =
    asking &&
    (asking.userId === userId
      ? 'Another device is asking to open your vault.'
      : `${asking.name} needs your help to unlock their vault.`);
  useEffect(() => {
    if (words) toast(`${words} You can answer at the top of the Document vault.`);
  }, [toast, words, asking?.id]);

  return null;
}
