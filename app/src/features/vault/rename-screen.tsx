import { useState, type ReactNode } from 'react';
import { describe, type VaultDocument } from '../../data/vault/flows/documents';
import { useVaultAction } from '../../data/vault/hooks';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { FolderField, folderNamed } from './folder-field';
import { WithDocument } from './with-vault';

export function RenameScreen({ route: { params } }: ScreenProps<'VaultRename'>): ReactNode {
  return (
    <WithDocument id={params.id}>
      {(document, { documents }) => <Form key={document.id} document={document} documents={documents} />}
    </WithDocument>
  );
}

function Form({ document, documents }: { document: VaultDocument; documents: VaultDocument[] }): ReactNode {
  const [name, setName] = useState(document.name);
  const [choice, setChoice] = useState({ name: document.folder, isNew: false });
  const folder = folderNamed(choice, documents);
  const leave = useLeaveGuard(name !== document.name || folder !== document.folder);
  const save = useVaultAction(
    (vault) => describe(vault, document, { name, folder }),
    () => leave(),
  );
  return (
    <Screen title="Rename or move">
      <Field serif label="Name" value={name} onChangeText={setName} autoComplete="off" />
      <FolderField documents={documents} value={choice} onChange={setChoice} />
      <Notice tone="danger" text={save.error} />
      <Button kind="main" label="Save" busy={save.busy} onPress={save.run} />
    </Screen>
  );
}
