import { mayChange, type Memory } from '@grief/shared/contract/memories';
import type { Space } from '@grief/shared/contract/spaces';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSession } from '../../data/app-services';
import { Photo } from '../../data/photo';
import { loadPhoto } from '../../data/photo-cache';
import { useAction } from '../../data/use-action';
import { useProfile, useUserData } from '../../data/user-data';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/dialog';
import { Inline } from '../../ui/layout';
import { Notice, Tag } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { useMemoryEdits } from './use-memory-edits';

interface Props {
  space: Space;
  memory: Memory;
  onEdit(): void;
  onDeleted(): void;
}

export function WholeMemory({ space, memory, onEdit, onDeleted }: Props): ReactNode {
  const { id, photo, text, authorName, onMemorial } = memory;
  const { colors } = useTheme();
  const tallest = useWindowDimensions().height * 0.7;
  const { saveFile } = useDevice();
  const { database } = useUserData();
  const [edits, keep] = useMemoryEdits(space.id, memory.id);
  const session = useSession();
  const confirm = useConfirm();
  const member = { id: useProfile().id, role: space.role };

  const savePhoto = useAction(async (photoId: string) =>
    saveFile(
      `memory-${id.slice(0, 8)}.jpg`,
      'image/jpeg',
      await loadPhoto(session, database, photoId, 'full'),
    ),
  );

  const remove = useAction(async () => {
    const question = {
      title: 'Delete this memory?',
      text: `It will be gone for everyone${onMemorial ? ', and from the memorial page too' : ''}. This cannot be undone.`,
      action: 'Delete it',
      cancel: 'Keep it',
      danger: true,
    };
    if (!(await confirm(question))) return;
    await session.api.memories.delete({ spaceId: space.id, id });
    await keep(undefined);
    onDeleted();
  });

  return (
    <>
      {photo && (
        <Photo
          id={photo.id}
          size="full"
          label={`Photo from ${authorName}`}
          style={{
            aspectRatio: photo.width / photo.height,
            maxWidth: (tallest * photo.width) / photo.height,
            borderRadius: RADIUS.card,
            backgroundColor: colors.sunken,
          }}
        >
          <Photo id={photo.id} style={StyleSheet.absoluteFill} />
        </Photo>
      )}
      {text ? (
        <Text selectable variant="reading">
          {text}
        </Text>
      ) : null}
      <Tag tone="memory" text={onMemorial && 'Chosen for the memorial page'} />
      <Notice
        text={edits && 'You have changes to this memory that are not saved yet. Choose Edit to see them.'}
      />
      <Notice tone="danger" text={remove.error ?? savePhoto.error} />
      <Inline>
        {mayChange(memory, member, 'editAnyMemory') && <Button icon={Pencil} label="Edit" onPress={onEdit} />}
        {photo && (
          <Button
            icon={Download}
            label="Save the photo"
            busy={savePhoto.busy}
            onPress={() => savePhoto.run(photo.id)}
          />
        )}
      </Inline>
      {mayChange(memory, member, 'deleteAnyMemory') && (
        <Button kind="quietDanger" label="Delete this memory" onPress={remove.run} />
      )}
    </>
  );
}
