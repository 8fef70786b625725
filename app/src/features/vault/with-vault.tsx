import type { ReactNode } from 'react';
import type { VaultDocument } from '../../data/vault/flows/documents';
import { useVaultView, type VaultView } from '../../data/vault/view';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';

/** Gives a screen the vault, and until then shows why there is none. */
export function WithVault({
  title,
  children,
}: {
  title: string;
  children(view: VaultView): ReactNode;
}): ReactNode {
  const view = useVaultView();
  if (view.data) return children(view.data);
  return (
    <Screen title={title}>
      <Loaded from={view}>{children}</Loaded>
    </Screen>
  );
}

export function WithDocument({
  id,
  children,
}: {
  id: string;
  children(document: VaultDocument, view: VaultView): ReactNode;
}): ReactNode {
  function show(view: VaultView): ReactNode {
    const document = view.documents.find((each) => each.id === id);
    if (document) return children(document, view);
    const [title, intro] = view.stored.some((each) => each.id === id)
      ? ['Cannot open this document here', 'The vault will tell you why, and what you can do.']
      : [
          'This document is not available',
          'It may have been deleted, or it may no longer be shared with you.',
        ];
    return (
      <Screen title={title} intro={intro}>
        <Button kind="main" label="Go to the vault" to={{ screen: 'Vault' }} />
      </Screen>
    );
  }
  return <WithVault title="Document">{show}</WithVault>;
}
