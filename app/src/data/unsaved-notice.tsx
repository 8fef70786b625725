import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { DiscardChanges } from '../ui/discard-changes';
import { Notice } from '../ui/notice';
import type { Unsaved } from './use-kept-form';

const RESTORED = 'Here is what you began earlier. It is not saved yet.';
const OVERTAKEN =
  'Your changes are not saved yet. Since you began, one of the same details was changed somewhere else. Saving will replace it with yours.';

/** Says when a kept form shows something other than what the user would take to be saved. */
export function UnsavedNotice({ form: { restored, overtaken, discard } }: { form: Unsaved }): ReactNode {
  return (
    <Notice tone="memory" icon={PencilLine} text={overtaken ? OVERTAKEN : restored && RESTORED}>
      <DiscardChanges onDiscard={discard} />
    </Notice>
  );
}
