import type { Memorial } from '@grief/shared/contract/memorial';
import { useState, type ComponentType, type ReactNode } from 'react';
import { PlainError } from '../../../data/api';
import { useApi } from '../../../data/app-services';
import { useMemorial } from '../../../data/memorial';
import { Portrait } from '../../../data/portrait';
import { WithSpace } from '../../../data/space-gate';
import { usePhotosSent } from '../../../data/uploads/photos';
import { useAction } from '../../../data/use-action';
import { useKept } from '../../../data/use-kept';
import type { ServerData } from '../../../data/use-server-data';
import type { ScreenProps } from '../../../routes';
import { Button } from '../../../ui/button';
import { DiscardChanges } from '../../../ui/discard-changes';
import { Loaded } from '../../../ui/loaded';
import { Notice } from '../../../ui/notice';
import { OtherVersion, together } from '../../../ui/other-version';
import { Screen } from '../../../ui/screen';
import { useLeaveGuard } from '../../../ui/use-leave-guard';
import { editsKey, PART_TITLES, type Part } from '../parts';
import { AboutPart } from './about-part';
import { reconcile, settled, withChange, type Edits } from './edits';
import { errorsIn, LABELS, type Form } from './form';
import { PhotosPart } from './photos-part';
import { ServicePart } from './service-part';
import { StoriesPart } from './stories-part';

const PARTS: Record<Part, ComponentType<Form>> = {
  about: AboutPart,
  photos: PhotosPart,
  stories: StoriesPart,
  service: ServicePart,
};

export function PartScreen({ route, navigation }: ScreenProps<'MemorialPart'>): ReactNode {
  const { spaceId, part } = route.params;
  const fetched = useMemorial(spaceId);
  const onDone = (): void => navigation.popTo('Memorial', { spaceId });
  return (
    <WithSpace spaceId={spaceId} title={PART_TITLES[part]} needs="editMemorial">
      {() => (
        <Screen
          eyebrow="Memorial page"
          title={PART_TITLES[part]}
          intro="Visitors see nothing that you save here until it is published."
        >
          <Loaded from={fetched}>
            {(memorial) => (
              <Editor
                key={part}
                {...route.params}
                memorial={memorial}
                mutate={fetched.mutate}
                onDone={onDone}
              />
            )}
          </Loaded>
        </Screen>
      )}
    </WithSpace>
  );
}

interface Props extends Pick<ServerData<Memorial>, 'mutate'> {
  spaceId: string;
  part: Part;
  memorial: Memorial;
  onDone(): void;
}

function Editor({ spaceId, part, memorial: { draft: theirs, planned }, mutate, onDone }: Props): ReactNode {
  const api = useApi();
  const [kept, keep, loaded] = useKept<Edits>(editsKey(spaceId, part));
  const [openingPhotos, setOpeningPhotos] = useState(false);
  // Everything else is kept on the device, so only photos that are being opened could be lost by leaving.
  useLeaveGuard(openingPhotos);
  const edits = kept ?? { mine: {}, base: {} };
  const { changes, clashes } = reconcile(edits, theirs);
  const draft = { ...theirs, ...changes };
  const photosSent = usePhotosSent([draft.portraitId, ...draft.photos.map(({ id }) => id)]);

  const save = useAction(async () => {
    if (!kept) return onDone();
    const [mistake] = Object.values(errorsIn(changes, draft));
    if (mistake) throw new PlainError(`Something above needs another look. ${mistake}`);
    if (!(await photosSent())) return;
    // This device may have missed a live update, and someone else's change to another field is no reason to stop.
    const newest = await api.memorial.get({ spaceId });
    await mutate(newest, { revalidate: false });
    const merged = reconcile(kept, newest.draft);
    if (merged.clashes.length > 0)
      throw new PlainError('Please choose which version to keep, then save again.');
    await mutate(await api.memorial.update({ ...merged.changes, spaceId, version: newest.version }));
    await keep(undefined);
    onDone();
  });

  if (!loaded) return null;
  const Fields = PARTS[part];
  return (
    <>
      <Fields
        spaceId={spaceId}
        draft={draft}
        planned={planned}
        errors={save.error ? errorsIn(changes, draft) : {}}
        change={(fields) => !save.busy && keep(withChange(edits, theirs, fields))}
        onOpeningPhotos={setOpeningPhotos}
      />
      {clashes.map((field) => (
        <OtherVersion
          key={field}
          what={`"${LABELS[field]}"`}
          onKeepMine={() => keep(settled(edits, theirs, field, draft[field]))}
          onKeepBoth={
            field === 'bio' || field === 'serviceNotes'
              ? () => keep(settled(edits, theirs, field, together(theirs[field], draft[field])))
              : undefined
          }
          onUseTheirs={() => keep(settled(edits, theirs, field, theirs[field]))}
        >
          {field === 'portraitId' ? (
            <Portrait name={theirs.name} photoId={theirs.portraitId} size={104} />
          ) : (
            String(theirs[field] ?? '')
          )}
        </OtherVersion>
      ))}
      <Notice tone="danger" text={save.error} />
      <Button kind="main" label="Save" busy={save.busy || openingPhotos} onPress={save.run} />
      {kept && <DiscardChanges onDiscard={() => keep(undefined)} />}
    </>
  );
}
