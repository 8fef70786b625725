import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { useKept } from '../../data/use-kept';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { DiscardChanges } from '../../ui/discard-changes';
import { Field } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { OtherVersion, together } from '../../ui/other-version';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { saveNotes } from './edits';
import { Editing } from './plan-gate';
import type { Planning } from './planning';

interface Draft {
  notes: string;
  /** The version that the writer started from. */
  notesVersion: number;
}

export function NotesScreen({ route }: ScreenProps<'FuneralNotes'>): ReactNode {
  return (
    <Editing spaceId={route.params.spaceId} title="Notes">
      {(planning) => <NotesForm {...planning} />}
    </Editing>
  );
}

function NotesForm({ space, plan, edit, refusal, backToPlan }: Planning): ReactNode {
  const [draft, keep, loaded] = useKept<Draft>(`spaces/${space.id}/notes`);
  const { notes, notesVersion } = draft ?? plan;
  const overtaken = notesVersion !== plan.notesVersion && notes !== plan.notes;

  const save = useAction(async () => {
    if (!(await edit(saveNotes(notes, notesVersion)))) return;
    await keep(undefined);
    backToPlan();
  });

  if (!loaded) return <LoadingScreen />;
  return (
    <Screen
      eyebrow="Funeral plan"
      title="Notes"
      intro="Everyone in the space can read these once you save them."
    >
      <Field
        serif
        multiline
        label="Notes for the family"
        value={notes}
        readOnly={save.busy}
        onChangeText={(typed) => keep({ notes: typed, notesVersion })}
        style={{ minHeight: 260 }}
      />
      <Notice tone="danger" text={refusal} />
      {overtaken ? (
        <OtherVersion
          what="the notes"
          onKeepBoth={() => keep({ notes: together(plan.notes, notes), notesVersion: plan.notesVersion })}
          onKeepMine={() => keep({ notes, notesVersion: plan.notesVersion })}
          onUseTheirs={() => keep(undefined)}
        >
          {plan.notes}
        </OtherVersion>
      ) : (
        <Button kind="main" label="Save" busy={save.busy} onPress={save.run} />
      )}
      {notes !== plan.notes && !overtaken && <DiscardChanges onDiscard={() => keep(undefined)} />}
    </Screen>
  );
}
