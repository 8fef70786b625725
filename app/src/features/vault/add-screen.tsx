import { formatDay, localDay } from '@grief/shared/dates';
import { Details } from '@grief/shared/vault/details';
import { currentKeyOf } from '@grief/shared/vault/stored';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { checked, messageOf, PlainError } from '../../data/api';
import { useUploads } from '../../data/uploads/hooks';
import { useAction } from '../../data/use-action';
import { lockFile } from '../../data/vault/flows/uploads';
import { useVault } from '../../data/vault/hooks';
import { heldCurrentKey, isLocked } from '../../data/vault/standing';
import { countOf, type VaultView } from '../../data/vault/view';
import type { ChosenPhoto } from '../../device/abilities/photos';
import type { ChosenFile, VaultAbilities } from '../../device/abilities/vault';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { FirstTime } from './first-time';
import { FolderField, folderNamed, USUAL_FOLDER } from './folder-field';
import { LockedCard } from './locked-card';
import { WithVault } from './with-vault';

const TITLE = 'Add a document';

type Source = VaultAbilities['chooseFiles'];

function photosFrom(choose: () => Promise<ChosenPhoto[] | 'refused'>): Source {
  return async (take) => {
    const photos = await choose();
    if (photos === 'refused')
      throw new PlainError(
        "The app isn't allowed to use the camera. You can allow it in your phone's settings.",
      );
    const name = `Photo, ${formatDay(localDay())}`;
    await take(
      photos.map(({ jpeg }, index) => ({ name: index ? `${name} (${index + 1})` : name, read: jpeg })),
    );
  };
}

interface Props {
  view: VaultView;
  onDone(): void;
}

export function AddScreen({ navigation }: ScreenProps<'VaultAdd'>): ReactNode {
  return (
    <WithVault title={TITLE}>
      {(view) => <Steps view={view} onDone={() => navigation.popTo('Vault')} />}
    </WithVault>
  );
}

function Steps({ view, onDone }: Props): ReactNode {
  const { state, kept } = view;
  const hasSheet = Boolean(heldCurrentKey(state, kept.keys) && currentKeyOf(state)?.sheet);
  // Printing saves the sheet, but its screen stays until the user moves on.
  const [stayOnSheet, setStayOnSheet] = useState(false);
  if (isLocked(state, kept.keys)) {
    return (
      <Screen title={TITLE}>
        <LockedCard />
      </Screen>
    );
  }
  // The view learns of a new key a moment after it is saved, and nothing can be locked before it does.
  if (stayOnSheet || !hasSheet)
    return (
      <FirstTime state={state} onPrint={() => setStayOnSheet(true)} onDone={() => setStayOnSheet(false)} />
    );
  return <Chooser view={view} onDone={onDone} />;
}

function Chooser({ view: { state, documents }, onDone }: Props): ReactNode {
  const { noun, chooseFiles, choosePhotos, takePhoto } = useDevice();
  const vault = useVault();
  const queue = useUploads(vault.uploads);
  const [choice, setChoice] = useState({ name: USUAL_FOLDER, isNew: false });
  const [{ added, refused }, setOutcome] = useState({ added: [] as ChosenFile[], refused: [] as string[] });

  async function store(file: ChosenFile, folder: string): Promise<void> {
    const { queued, bytes } = await lockFile(vault, state, file, folder);
    const { id } = queued;
    const label = { id, purpose: 'vault', spaceId: null, mime: 'application/octet-stream' } as const;
    await queue.add({ id, details: queued, file: label }, bytes);
  }

  const add = useAction(async (source: Source) => {
    const folder = checked(Details.shape.folder, folderNamed(choice, documents));
    await source(async (files) => {
      const outcome = { added: [] as ChosenFile[], refused: [] as string[] };
      // One at a time, so that only one is ever in memory.
      for (const file of files) {
        await store(file, folder).then(
          () => outcome.added.push(file),
          (error: unknown) => outcome.refused.push(messageOf(error, true)),
        );
      }
      if (files.length > 0 && outcome.refused.length === 0) onDone();
      else setOutcome(outcome);
    });
  });

  return (
    <Screen
      title={TITLE}
      intro={`It is locked before it leaves this ${noun}, and stays private unless you share it.`}
    >
      <FolderField documents={documents} value={choice} onChange={setChoice} />
      <Notice tone="danger" text={add.error ?? refused.join('\n\n')} />
      <Notice tone="primary" text={added.length > 0 && `The rest went in: ${countOf(added)}.`} />
      <Stack>
        <Button
          kind="main"
          icon={FileUp}
          label="Choose files"
          busy={add.busy}
          onPress={() => add.run(chooseFiles)}
        />
        {takePhoto && (
          <>
            <Button icon={Camera} label="Take a photo" onPress={() => add.run(photosFrom(takePhoto))} />
            <Button
              icon={Images}
              label="Choose from your photos"
              onPress={() => add.run(photosFrom(() => choosePhotos(20)))}
            />
          </>
        )}
        <Text variant="small" color="textSoft">
          PDF, JPEG, PNG or HEIC, up to 25 MB each.
        </Text>
      </Stack>
    </Screen>
  );
}
