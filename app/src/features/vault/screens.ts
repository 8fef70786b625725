import type { Screens } from '../../routes';
import { AddScreen } from './add-screen';
import { DocumentScreen } from './document-screen';
import { RecoveryScreen } from './recovery-screen';
import { RenameScreen } from './rename-screen';
import { ShareScreen } from './share-screen';
import { SheetScreen } from './sheet-screen';
import { UnlockScreen } from './unlock-screen';
import { VaultScreen } from './vault-screen';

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
  Vault: { path: 'vault', title: 'Document vault', component: VaultScreen },
  VaultAdd: { path: 'vault/add', title: 'Add a document', component: AddScreen },
  VaultDocument: { path: 'vault/documents/:id', title: 'Document', component: DocumentScreen },
  VaultShare: { path: 'vault/documents/:id/share', title: 'Share a document', component: ShareScreen },
  VaultRename: { path: 'vault/documents/:id/rename', title: 'Rename or move', component: RenameScreen },
  VaultRecovery: { path: 'vault/recovery', title: 'Your way back in', component: RecoveryScreen },
  VaultUnlock: { path: 'vault/unlock', title: 'Unlock your vault', component: UnlockScreen },
  VaultSheet: { path: 'vault/unlock/sheet', title: 'Your recovery sheet', component: SheetScreen },
};
