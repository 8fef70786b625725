import type { SignedIn } from '@grief/shared/contract/auth';
import type { Profile } from '@grief/shared/contract/profile';
import { createORPCClient, DynamicLink, ORPCError } from '@orpc/client';
import type { Device, Network } from '../device/types';
import { refusalOf, type Api } from './api';
import type { CreateLink } from './api-link';
import type { Preferences } from './preferences';
import { createKeyring } from './vault/keyring';

const REFRESH_TOKEN = 'refresh-token';
const PATIENCE_MS = 20_000;

export interface SessionState {
  /** Kept on the device, so that the app opens offline. */
  profile: Profile | null;
  /** The server ended the sign-in. Unsynced writing stays locked away until the same user returns. */
  expired?: boolean;
  /** The user signed out, and the server has not yet been told. */
  leaving?: boolean;
}

const SIGNED_OUT: SessionState = { profile: null };

export interface Session {
  get(): SessionState;
  subscribe(onChange: () => void): () => void;
  api: Api;
  /** For routes outside the contract, such as files. `path` starts with `/api`. */
  fetch(path: string, init?: RequestInit): Promise<Response>;
  /** Runs a request with the access token, and once more with a new one if that is refused. */
  withToken<Answer extends { status: number }>(send: (token: string) => Promise<Answer>): Promise<Answer>;
  begin(signedIn: SignedIn): Promise<void>;
  setProfile(profile: Profile): void;
  end(): void;
  /** For an account that has been deleted: erases all that this device holds of it, and ends the session. */
  eraseAccount(userId: string): Promise<void>;
}

export function createSession(
  { serverUrl, network, secrets, tabs, openDatabase, keyStore, toast }: Device,
  preferences: Preferences,
  linking: Promise<CreateLink>,
): Session {
  /** A call made before the contract has arrived waits for it. */
  function createApi(fetch: Network['fetch']): Api {
    const link = linking.then((createLink) => createLink(serverUrl, fetch));
    return createORPCClient(new DynamicLink(() => link));
  }

  const get = (): SessionState => preferences.get('session') ?? SIGNED_OUT;
  const set = (state: SessionState): void => preferences.set('session', state);
  const bare = createApi(network.fetch);
  let access: { token: string; userId: string } | undefined;
  let refreshing: Promise<void> | undefined;
  let revoking: Promise<void> | undefined;

  async function storedToken(): Promise<{ refreshToken?: string }> {
    return { refreshToken: (await secrets?.get(REFRESH_TOKEN)) ?? undefined };
  }

  async function begin({ accessToken, refreshToken, profile }: SignedIn): Promise<void> {
    if (refreshToken) await secrets?.set(REFRESH_TOKEN, refreshToken);
    access = { token: accessToken, userId: profile.id };
    set({ profile });
  }

  async function refresh(): Promise<void> {
    // A slow answer may come after someone else has signed in, and must not touch their sign-in.
    const userId = get().profile?.id;
    const isStillWanted = (): boolean => userId !== undefined && get().profile?.id === userId;
    try {
      const asked = { ...(await storedToken()), userId };
      const signedIn = await bare.auth.refresh(asked, { signal: AbortSignal.timeout(PATIENCE_MS) });
      if (isStillWanted()) await begin(signedIn);
    } catch (error) {
      const deleted = error instanceof ORPCError && error.data?.accountDeleted === true;
      if (deleted && userId && isStillWanted()) await eraseAccount(userId);
      if (refusalOf(error) === 'UNAUTHORIZED' && isStillWanted()) set({ profile: null, expired: true });
      throw error;
    }
  }

  /** Never another user's token: someone else may have signed in, here or in another tab, since the request began. */
  async function tokenFor(userId: string | undefined, refused?: string): Promise<string> {
    if (!access || access.userId !== userId || access.token === refused) {
      refreshing ??= (tabs?.takeTurn('refresh', refresh) ?? refresh()).finally(
        () => (refreshing = undefined),
      );
      await refreshing;
    }
    if (!access || access.userId !== userId) throw new Error('The user has changed');
    return access.token;
  }

  const withToken: Session['withToken'] = async (send) => {
    const userId = get().profile?.id;
    const token = await tokenFor(userId);
    const answer = await send(token);
    return answer.status === 401 ? send(await tokenFor(userId, token)) : answer;
  };

  async function revoke(): Promise<void> {
    if (!get().leaving) return;
    await bare.auth.signOut(await storedToken(), { signal: AbortSignal.timeout(PATIENCE_MS) });
    await secrets?.remove(REFRESH_TOKEN);
    if (get().leaving) set(SIGNED_OUT);
  }

  /** If this fails the marker stays, and it is tried again at the next start, connection or sign-in. */
  function finishLeaving(): Promise<void> {
    return (revoking ??= revoke()
      .catch(() => undefined)
      .finally(() => (revoking = undefined)));
  }

  function end(): void {
    access = undefined;
    set({ profile: null, leaving: true });
    void finishLeaving();
  }

  async function eraseAccount(userId: string): Promise<void> {
    // The account has gone, so nothing that fails here may keep the user signed in to it.
    await Promise.allSettled([createKeyring(keyStore, tabs, userId).wipe(), openDatabase(userId).destroy()]);
    if (get().profile?.id !== userId) return;
    end();
    toast('Your account has been deleted.');
  }

  const send: Network['fetch'] = async (url, init) => {
    if (!get().profile) return finishLeaving().then(() => network.fetch(url, init));
    return withToken((token) => {
      const headers = new Headers(init?.headers);
      headers.set('authorization', `Bearer ${token}`);
      return network.fetch(url, { ...init, headers });
    });
  };

  void finishLeaving();
  network.subscribe(finishLeaving);

  return {
    get,
    subscribe: preferences.subscribe,
    api: createApi(send),
    fetch: (path, init) => send(serverUrl + path, init),
    withToken,
    begin,
    setProfile(profile) {
      if (get().profile?.id === profile.id) set({ profile });
    },
    end,
    eraseAccount,
  };
}
