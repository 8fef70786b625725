import type { Logger } from 'pino';
import type { Config } from '../config';
import type { AccountPorts } from '../ports/accounts';
import { APP_STORE_SETTINGS, appStore } from './app-store';
import { APPLE_IDENTITY_SETTINGS, appleIdentity } from './apple-identity';
import { PLAY_STORE_SETTINGS, playStore } from './play-store';
import type { ConfigWith, Fetch } from './vendor';

const PATIENCE_MS = 15_000;

export function accountAdapters(config: Config, log: Logger, reach: Fetch = fetch): AccountPorts {
  const send: Fetch = (url, init) => reach(url, { ...init, signal: AbortSignal.timeout(PATIENCE_MS) });

  function ifSetUp<Names extends readonly (keyof Config)[], Port>(
    what: string,
    names: Names,
    create: (config: ConfigWith<Names>, send: Fetch) => Port,
  ): Port | null {
    const missing = names.filter((name) => config[name] === undefined);
    if (missing.length === 0) return create(config as ConfigWith<Names>, send);
    log.warn(`${what} is off. It needs ${missing.join(', ')}.`);
    return null;
  }

  return {
    appleIdentity: ifSetUp('Sign in with Apple', APPLE_IDENTITY_SETTINGS, appleIdentity),
    stores: {
      apple: ifSetUp('Buying through the App Store', APP_STORE_SETTINGS, appStore),
      google: ifSetUp('Buying through Google Play', PLAY_STORE_SETTINGS, playStore),
    },
  };
}
