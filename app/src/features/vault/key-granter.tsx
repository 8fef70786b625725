import { useEffect, type ReactNode } from 'react';
import useSWR from 'swr';
import { useHints } from '../../data/live';
import { useResumeUploads } from '../../data/uploads/hooks';
import { useProfile } from '../../data/user-data';
import { tend } from '../../data/vault/flows/tend';
import { useKeyring, useVault, useVaultState } from '../../data/vault/hooks';
import { needsTending, requestsToAnswer } from '../../data/vault/standing';
import { useDevice } from '../../device/context';

/** The vault's work on every screen. */
export function KeyGranter(): ReactNode {
  const vault = useVault();
  const { toast } = useDevice();
  const userId = useProfile().id;
  const state = useVaultState().data;
  const kept = useKeyring().data;

  useResumeUploads(vault.uploads);
  useHints((news) => {
    if (!news || ['vault', 'members', 'details'].includes(news.topic)) void vault.refresh();
  });

  // SWR tries again after a failure, and on each return to the app or the network.
  const due = state && kept && needsTending(state, kept);
  useSWR(due ? ['vault/tending', state] : null, async () => {
    await tend(vault);
    await vault.refresh();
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
