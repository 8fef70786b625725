import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Vault: undefined;
  }
}

export const vaultScreens: Screens = {};
