import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { useKept } from '../../data/use-kept';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useConfirm } from '../../ui/dialog';
import { Field } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { LoadingScreen } from '../../ui/screen-boundary';
import { Text } from '../../ui/text';
import { saveNotes } from './edits';
import type { Planning } from './planning';

interface Draft {
  notes: string;
  /** The version that the writer started from. */
  notesVersion: number;
}

/** Their notes, followed by each of my lines that they lack. */
function together(theirs: string, mine: string): string {
  const known = new Set(theirs.split('\n'));
  return [theirs, ...mine.split('\n').filter((line) => !known.has(line))].join('\n').trim();
}

export function NotesForm({ space, plan, edit, refusal, backToPlan }: Planning): ReactNode {
  const confirm = useConfirm();
  const [draft, keep, loaded] = useKept<Draft>(`spaces/${space.id}/notes`);
  const { notes, notesVersion } = draft ?? plan;
  const overtaken = notesVersion !== plan.notesVersion && notes !== plan.notes;

  const save = useAction(async (version: number) => {
    if (!(await edit(saveNotes(notes, version)))) return;
    keep(undefined);
    backToPlan();
  });

  async function discard(): Promise<void> {
    const text = 'The notes will go back to what the family last saved.';
    if (await confirm({ title: 'Discard your changes?', text, action: 'Discard', danger: true }))
      keep(undefined);
  }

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
        <Card tone="memory">
          <Text variant="heading" level={2}>
            Someone else changed the notes
          </Text>
          <Text color="textSoft">This was saved while you were writing:</Text>
          <Text selectable variant="excerpt">
            {plan.notes || 'They cleared the notes.'}
          </Text>
          <Button
            kind="main"
            label="Put both together"
            onPress={() => keep({ notes: together(plan.notes, notes), notesVersion: plan.notesVersion })}
          />
          <Button
            label="Replace theirs with mine"
            busy={save.busy}
            onPress={() => save.run(plan.notesVersion)}
          />
        </Card>
      ) : (
        <Button kind="main" label="Save" busy={save.busy} onPress={() => save.run(notesVersion)} />
      )}
      {notes !== plan.notes && <Button kind="quietDanger" label="Discard my changes" onPress={discard} />}
    </Screen>
  );
}
