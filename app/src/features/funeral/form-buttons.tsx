import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import type { Unsaved } from '../../data/use-kept-form';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/dialog';
import { Notice } from '../../ui/notice';
import type { PlanEdit } from './edits';
import type { Planning } from './planning';

interface Props<Values> extends Pick<Planning, 'edit' | 'refusal' | 'backToPlan'> {
  form: Unsaved & {
    handleSubmit(onValid: (values: Values) => Promise<void>): () => Promise<unknown>;
  };
  toEdit(values: Values): PlanEdit;
  /** For something that can be deleted. */
  removal?: { noun: string; edit: PlanEdit };
}

/** The foot of a form in the plan. The form stays, with its words, until the server has taken them. */
export function FormButtons<Values>({
  form,
  toEdit,
  removal,
  edit,
  refusal,
  backToPlan,
}: Props<Values>): ReactNode {
  const confirm = useConfirm();
  const send = useAction(async (change: PlanEdit) => (await edit(change)) && form.leave(backToPlan));

  async function remove(noun: string, change: PlanEdit): Promise<void> {
    const question = { title: `Delete this ${noun}?`, text: 'It will go from the plan for everyone.' };
    if (await confirm({ ...question, action: 'Delete', danger: true })) await send.run(change);
  }

  return (
    <>
      <Notice tone="danger" text={refusal} />
      <Button
        kind="main"
        label="Save"
        busy={send.busy}
        onPress={form.handleSubmit((values) => send.run(toEdit(values)))}
      />
      {removal && (
        <Button
          kind="quietDanger"
          label={`Delete this ${removal.noun}`}
          onPress={() => remove(removal.noun, removal.edit)}
        />
      )}
    </>
  );
}
