import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { DiscardChanges } from '../ui/discard-changes';
import { Notice } from '../ui/notice';
import type { Unsaved } from './use-kept-form';

/** Each field's name, and its saved value as the user would read it. */
export type InWords = Record<string, [what: string, value: string | null | undefined]>;

const RESTORED = 'Here is what you began earlier. It is not saved yet.';

function warning(changes: InWords[string][]): string {
  return [
    'Your changes are not saved yet. Meanwhile this was changed somewhere else, and now says:',
    ...changes.map(([what, value]) => `${what}: ${value || 'left empty'}`),
    `Saving will replace ${changes.length > 1 ? 'them' : 'it'} with yours.`,
  ].join('\n\n');
}

/** Says when a kept form shows something other than what the user would take to be saved. */
export function UnsavedNotice({ form, saved }: { form: Unsaved; saved: InWords }): ReactNode {
  const changes = form.overtaken.map((name) => saved[name]).filter((words) => words !== undefined);
  return (
    <Notice
      tone="memory"
      icon={PencilLine}
      text={changes.length > 0 ? warning(changes) : form.restored && RESTORED}
    >
      <DiscardChanges onDiscard={form.discard} />
    </Notice>
  );
}
