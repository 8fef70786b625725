import type { Screens } from '../../routes';

declare module '../../routes' {
  interface Routes {
    Vault: undefined;
    VaultAdd: undefined;
    VaultDocument: { id: string };
    VaultShare: { id: string };
    VaultRename: { id: string };
    VaultRecovery: undefined;
    VaultUnlock: undefined;
    VaultSheet: undefined;
  }
}

export const vaultScreens: Screens = {
  Vault: {
    path: 'vault',
    title: 'Document vault',
    load: async () => (await import('./vault-screen')).VaultScreen,
  },
  VaultAdd: {
    path: 'vault/add',
    title: 'Add a document',
    load: async () => (await import('./add-screen')).AddScreen,
  },
  VaultDocument: {
    path: 'vault/documents/:id',
    title: 'Document',
    load: async () => (await import('./document-screen')).DocumentScreen,
  },
  VaultShare: {
    path: 'vault/documents/:id/share',
    title: 'Share a document',
    load: async () => (await import('./share-screen')).ShareScreen,
  },
  VaultRename: {
    path: 'vault/documents/:id/rename',
    title: 'Rename or move',
    load: async () => (await import('./rename-screen')).RenameScreen,
  },
  VaultRecovery: {
    path: 'vault/recovery',
    title: 'Your way back in',
    load: async () => (await import('./recovery-screen')).RecoveryScreen,
  },
  VaultUnlock: {
    path: 'vault/unlock',
    title: 'Unlock your vault',
    load: async () => (await import('./unlock-screen')).UnlockScreen,
  },
  VaultSheet: {
    path: 'vault/unlock/sheet',
    title: 'Your recovery sheet',
    load: async () => (await import('./sheet-screen')).SheetScreen,
  },
};
