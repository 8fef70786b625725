import { NewMemory } from '@grief/shared/contract/memories';
import type { Space } from '@grief/shared/contract/spaces';
import { newId } from '@grief/shared/ids';
import { useState, type ReactNode } from 'react';
import { checked, PlainError } from '../../data/api';
import { PhotoSender } from '../../data/photo-sender';
import { WithSpace } from '../../data/space-gate';
import { useQueue, useUploads } from '../../data/uploads/hooks';
import { PHOTO_UPLOADS } from '../../data/uploads/photos';
import { useAction } from '../../data/use-action';
import { useKept } from '../../data/use-kept';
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
  const { bytesOf } = useQueue(PHOTO_UPLOADS);
  const [words = '', keep] = useKept<string>(`memory/${spaceId}`);
  const [photos = [], keepPhotos] = useKept<string[]>(`memory/${spaceId}/photos`);
  const setPhotos = (ids: string[]): Promise<void> => keepPhotos(ids.length > 0 ? ids : undefined);
  const [opening, setOpening] = useState(false);
  useLeaveGuard(opening);

  async function enqueue(text: string, chosenId: string | undefined): Promise<void> {
    const bytes = chosenId ? await bytesOf(chosenId) : undefined;
    if (chosenId && !bytes) throw new PlainError('One of these photos is no longer here. Please remove it.');
    // A new id, because an app that is ended just now offers the photo again, and no two memories can share one.
    const file = bytes ? ({ id: newId(), purpose: 'photo', spaceId, mime: 'image/jpeg' } as const) : null;
    const details = checked(NewMemory, { spaceId, id: newId(), text, photoId: file?.id });
    await queue.add({ id: details.id, details, file }, bytes);
  }

  // Each leaves the form as it joins the queue, so trying again after a failure adds nothing twice.
  const add = useAction(async () => {
    const [first, ...rest] = photos;
    await enqueue(words, first);
    // Awaited, or closing the app just afterwards would leave the same words waiting in the form.
    await Promise.all([keep(undefined), setPhotos(rest)]);
    for (const [index, id] of rest.entries()) {
      await enqueue('', id);
      await setPhotos(rest.slice(index + 1));
    }
    onAdded();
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
            {photos.map((id, index) => (
              <ChosenPhoto
                key={id}
                id={id}
                number={index + 1}
                onRemove={() => setPhotos(photos.filter((each) => each !== id))}
              />
            ))}
          </Grid>
        )}
        <PhotoSender
          fillsRow
          spaceId={spaceId}
          label="Choose photos"
          most={MOST_AT_ONCE - photos.length}
          onOpening={setOpening}
          ids={photos}
          onChosen={(chosen) => setPhotos([...photos, ...chosen])}
        />
      </Labelled>
      <Notice tone="danger" text={add.error} />
      <Button kind="main" label="Add to the board" busy={add.busy || opening} onPress={add.run} />
    </Screen>
  );
}
