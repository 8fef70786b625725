import type { Memory } from '@grief/shared/contract/memories';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../data/app-services';
import { Photo } from '../../data/photo';
import { PhotoSender } from '../../data/photo-sender';
import { usePhotosSent } from '../../data/uploads/photos';
import { useAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { DiscardChanges } from '../../ui/discard-changes';
import { Field, Labelled } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { OtherVersion, together } from '../../ui/other-version';
import { useTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { useMemoryEdits } from './use-memory-edits';

interface Props {
  spaceId: string;
  memory: Memory;
  refetch(): Promise<unknown>;
  onClose(): void;
}

export function MemoryEditor({ spaceId, memory, refetch, onClose }: Props): ReactNode {
  const api = useApi();
  const { colors } = useTheme();
  const [edits = {}, keep, loaded] = useMemoryEdits(spaceId, memory.id);
  const [openingPhoto, setOpeningPhoto] = useState(false);
  useLeaveGuard(openingPhoto);
  const { version = memory.version, text = memory.text, photoId = memory.photo?.id } = edits;
  const photosSent = usePhotosSent([photoId]);

  async function close(): Promise<void> {
    await keep(undefined);
    onClose();
  }

  const save = useAction(async () => {
    if (!(await photosSent())) return;
    await api.memories.update({ ...edits, spaceId, id: memory.id, version }).finally(refetch);
    await close();
  });

  if (!loaded) return null;
  return (
    <>
      <Field
        serif
        multiline
        label="The memory"
        value={text}
        readOnly={save.busy}
        onChangeText={(typed) => keep({ ...edits, version, text: typed })}
      />
      {version !== memory.version && text.trim() !== memory.text && (
        <OtherVersion
          what="this memory"
          onKeepBoth={() => keep({ ...edits, version: memory.version, text: together(memory.text, text) })}
          onKeepMine={() => keep({ ...edits, version: memory.version })}
          onUseTheirs={() => keep({ photoId: edits.photoId })}
        >
          {memory.text}
        </OtherVersion>
      )}
      <Labelled
        label="Photo"
        hint={
          memory.photo && photoId !== memory.photo.id
            ? 'Saving will delete the photo that was here, wherever it is shown.'
            : undefined
        }
      >
        {photoId && (
          <Photo
            id={photoId}
            label="The photo"
            fit="contain"
            style={{ height: 200, borderRadius: RADIUS.control, backgroundColor: colors.sunken }}
          />
        )}
        <PhotoSender
          spaceId={spaceId}
          label={photoId ? 'Change photo' : 'Choose a photo'}
          ids={photoId ? [photoId] : []}
          onChosen={([id]) => keep({ ...edits, photoId: id })}
          onOpening={setOpeningPhoto}
        >
          {photoId && (
            <Button kind="quiet" label="Remove photo" onPress={() => keep({ ...edits, photoId: null })} />
          )}
        </PhotoSender>
      </Labelled>
      <Notice tone="danger" text={save.error} />
      <Button kind="main" label="Save" busy={save.busy || openingPhoto} onPress={save.run} />
      {text === memory.text && (photoId ?? undefined) === memory.photo?.id ? (
        <Button kind="quiet" label="Leave it as it was" onPress={close} />
      ) : (
        <DiscardChanges onDiscard={close} />
      )}
    </>
  );
}
