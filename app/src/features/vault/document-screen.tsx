import { formatDayOf } from '@grief/shared/dates';
import type { Bytes } from '@grief/shared/vault/crypto';
import { fileNameOf } from '@grief/shared/vault/details';
import { MIME_TYPES } from '@grief/shared/vault/document-type';
import { formatSize } from '@grief/shared/vault/limits';
import { isPrivate, type VaultState } from '@grief/shared/vault/stored';
import Download from 'lucide-react-native/icons/download';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useApi } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import { download, type VaultDocument } from '../../data/vault/flows/documents';
import { useVaultAction, useVault } from '../../data/vault/hooks';
import type { Viewer } from '../../device/abilities/vault';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/dialog';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Loading } from '../../ui/progress';
import { Frame, Title, usePageMargins } from '../../ui/screen';
import { readersOf } from './labels';
import { WithDocument } from './with-vault';

const CANNOT_SHOW =
  'Cannot open this document here. It may have a password, or be damaged. You can download it and try another app.';

interface Props {
  document: VaultDocument;
  state: VaultState;
  onDeleted(): void;
}

export function DocumentScreen({ route: { params }, navigation }: ScreenProps<'VaultDocument'>): ReactNode {
  return (
    <WithDocument id={params.id}>
      {(document, { state }) => (
        <Preview
          key={document.id}
          document={document}
          state={state}
          onDeleted={() => navigation.popTo('Vault')}
        />
      )}
    </WithDocument>
  );
}

function Preview(props: Props): ReactNode {
  const { document } = props;
  const { loadViewer } = useDevice();
  const vault = useVault();
  const margins = usePageMargins();
  // In no cache, so that the decrypted bytes go when the screen does.
  const [opened, setOpened] = useState<{ bytes: Bytes; viewer: Viewer | null }>();

  const open = useAction(async () => {
    const loading = loadViewer(document.type).catch(() => null);
    setOpened({ bytes: await download(vault, document), viewer: await loading });
  });
  const onShown = useEffectEvent(open.run);
  useEffect(() => void onShown(), []);

  const scrollsItself = opened?.viewer?.scrollsItself;
  const pages = opened?.viewer && (
    <opened.viewer.Pages
      bytes={opened.bytes}
      type={document.type}
      label={document.name}
      onError={() => setOpened({ ...opened, viewer: null })}
    />
  );
  return (
    <Frame>
      <ScrollView style={scrollsItself && { flexGrow: 0, maxHeight: '40%' }}>
        <Stack gap={16} style={[margins, { paddingTop: 20, paddingBottom: 8 }]}>
          <Heading {...props} bytes={opened?.bytes} />
          <Notice tone="danger" text={open.error}>
            <Button label="Try again" onPress={open.run} />
          </Notice>
          <Notice text={opened?.viewer === null && CANNOT_SHOW} />
          {!opened && !open.error && <Loading />}
        </Stack>
        {!scrollsItself && pages}
      </ScrollView>
      {scrollsItself && pages}
    </Frame>
  );
}

function Heading({ document, state, bytes, onDeleted }: Props & { bytes: Bytes | undefined }): ReactNode {
  const { id, name, folder, type, own, sizeBytes, uploadedAt } = document;
  const { saveFile } = useDevice();
  const api = useApi();
  const confirm = useConfirm();
  const save = useAction(async () => bytes && saveFile(fileNameOf(document), MIME_TYPES[type], bytes));
  const remove = useVaultAction(() => api.vault.documents.remove({ id }).then(onDeleted));

  async function askToDelete(): Promise<void> {
    const text = `${isPrivate(document) ? '' : 'Your family will lose it too. '}This cannot be undone.`;
    if (
      await confirm({
        title: `Delete "${name}"?`,
        text,
        action: 'Delete it',
        cancel: 'Keep it',
        danger: true,
      })
    )
      await remove.run();
  }

  const facts = `Added ${formatDayOf(uploadedAt)}, ${formatSize(sizeBytes)}`;
  return (
    <>
      <Title eyebrow={folder} title={name} intro={`${readersOf(document, state)}.\n${facts}.`} />
      <Inline gap={24} style={{ rowGap: 4 }}>
        <Inline style={{ maxWidth: '100%' }}>
          {own && (
            <Button kind="main" icon={Users} label="Share" to={{ screen: 'VaultShare', params: { id } }} />
          )}
          <Button
            icon={Download}
            label="Download"
            disabled={!bytes}
            busy={save.busy}
            onPress={save.run}
            style={{ alignSelf: 'stretch' }}
          />
        </Inline>
        {own && (
          <Inline gap={24} style={{ maxWidth: '100%', rowGap: 0 }}>
            <Button kind="quiet" label="Rename or move" to={{ screen: 'VaultRename', params: { id } }} />
            <Button kind="quietDanger" label="Delete" busy={remove.busy} onPress={askToDelete} />
          </Inline>
        )}
      </Inline>
      <Notice tone="danger" text={save.error ?? remove.error} />
    </>
  );
}
