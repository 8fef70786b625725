import { toJsonBytes, type Bytes } from '@grief/shared/vault/crypto';
import { wraps } from '@grief/shared/vault/wraps';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { UnsavedNotice } from '../../data/unsaved-notice';
import type { Cipher } from '../../data/use-kept';
import { useKeptForm } from '../../data/use-kept-form';
import { describe, type VaultDocument } from '../../data/vault/flows/documents';
import { useVaultAction } from '../../data/vault/hooks';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { FolderField, folderNamed } from './folder-field';
import { WithDocument } from './with-vault';

export function RenameScreen({ route: { params } }: ScreenProps<'VaultRename'>): ReactNode {
  return (
    <WithDocument id={params.id}>
      {(document, { documents }) => <Form key={document.id} document={document} documents={documents} />}
    </WithDocument>
  );
}

/** A name that is only half typed is as secret as a saved one. */
function cipherOf(documentId: string, fileKey: Bytes): Cipher {
  const wrap = wraps.unsavedDetails(documentId);
  return {
    close: (value) => wrap.close(fileKey, toJsonBytes(value)),
    open: async (stored) => JSON.parse(new TextDecoder().decode(await wrap.open(fileKey, stored))),
  };
}

function Form({ document, documents }: { document: VaultDocument; documents: VaultDocument[] }): ReactNode {
  const { id, fileKey } = document;
  const { dispatch } = useNavigation();
  const form = useKeptForm(`vault/${id}`, {
    saved: { name: document.name, folder: document.folder, isNew: false },
    cipher: useMemo(() => cipherOf(id, fileKey), [id, fileKey]),
  });
  const { control, setValue } = form;
  const [name, folder, isNew] = useWatch({ control, name: ['name', 'folder', 'isNew'] });
  const choice = { name: folder, isNew };
  const save = useVaultAction(
    (vault) => describe(vault, document, { name, folder: folderNamed(choice, documents) }),
    () => form.leave(() => dispatch(StackActions.popTo('VaultDocument', { id }))),
  );
  return (
    <Screen title="Rename or move">
      <UnsavedNotice
        form={form}
        saved={{ name: ['Name', document.name], folder: ['Folder', document.folder] }}
      />
      <FormField control={control} name="name" serif label="Name" autoComplete="off" />
      <FolderField
        documents={documents}
        value={choice}
        onChange={(chosen) => {
          setValue('folder', chosen.name);
          setValue('isNew', chosen.isNew);
        }}
      />
      <Notice tone="danger" text={save.error} />
      <Button kind="main" label="Save" busy={save.busy} onPress={form.handleSubmit(() => save.run())} />
    </Screen>
  );
}
