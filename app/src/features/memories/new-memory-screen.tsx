import { NewMemory } from '@grief/shared/contract/memories';
import type { Space } from '@grief/shared/contract/spaces';
import { newId } from '@grief/shared/ids';
import { useState, type ReactNode } from 'react';
import { checked } from '../../data/api';
import { PhotoButtons } from '../../data/photo-buttons';
import { WithSpace } from '../../data/space-gate';
import { useUploads } from '../../data/uploads/hooks';
import { useAction } from '../../data/use-action';
import { useKept } from '../../data/use-kept';
import type { Bytes } from '../../device/abilities/photos';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Field, Labelled } from '../../ui/field';
import { Grid } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { ChosenPhoto } from './chosen-photo';
import { MEMORY_UPLOADS } from './uploads';

const MOST_AT_ONCE = 20;

export function NewMemoryScreen({ route: { params }, navigation }: ScreenProps<'NewMemory'>): ReactNode {
  return (
    <WithSpace spaceId={params.spaceId} title="Add a memory">
      {(space) => <Form space={space} onAdded={() => navigation.popTo('MemoryBoard', params)} />}
    </WithSpace>
  );
}

function Form({ space: { id: spaceId, title }, onAdded }: { space: Space; onAdded(): void }): ReactNode {
  const queue = useUploads(MEMORY_UPLOADS);
  const [words = '', keep] = useKept<string>(`memory/${spaceId}`);
  const [photos, setPhotos] = useState<{ id: string; bytes: Bytes }[]>([]);
  const [opening, setOpening] = useState(false);
  const leave = useLeaveGuard(opening || photos.length > 0);
  const remove = (id?: string): void => setPhotos((all) => all.filter((photo) => photo.id !== id));

  async function enqueue(text: string, photo: (typeof photos)[number] | undefined): Promise<void> {
    const details = checked(NewMemory, { spaceId, id: newId(), text, photoId: photo?.id });
    const file = photo ? ({ id: photo.id, purpose: 'photo', spaceId, mime: 'image/jpeg' } as const) : null;
    await queue.add({ id: details.id, details, file }, photo?.bytes);
    remove(photo?.id);
  }

  // Each leaves the form as it joins the queue, so trying again after a failure adds nothing twice.
  const add = useAction(async () => {
    const [first, ...rest] = photos;
    await enqueue(words, first);
    // Awaited, or closing the app just afterwards would leave the same words waiting in the form.
    await keep(undefined);
    for (const photo of rest) await enqueue('', photo);
    leave(onAdded);
  });

  return (
    <Screen
      eyebrow={title}
      title="Add a memory"
      intro="Words, a photo or both. Only this family space will see it, unless it is chosen for the memorial page."
    >
      <Field serif multiline label="What do you remember?" value={words} onChangeText={keep} />
      <Labelled
        label="Photos"
        hint={
          photos.length > 1 ? 'Each photo gets a card of its own. Your words go with the first.' : undefined
        }
      >
        {photos.length > 0 && (
          <Grid least={150} columns={photos.length > 1 ? [3, 2] : []}>
            {photos.map(({ id, bytes }, index) => (
              <ChosenPhoto key={id} bytes={bytes} number={index + 1} onRemove={() => remove(id)} />
            ))}
          </Grid>
        )}
        <PhotoButtons
          fillsRow
          label="Choose photos"
          most={MOST_AT_ONCE - photos.length}
          onOpening={setOpening}
          onPhotos={(chosen) =>
            setPhotos((all) => [...all, ...chosen.map((bytes) => ({ id: newId(), bytes }))])
          }
        />
      </Labelled>
      <Notice tone="danger" text={add.error} />
      <Button kind="main" label="Add to the board" busy={add.busy || opening} onPress={add.run} />
    </Screen>
  );
}
