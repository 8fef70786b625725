import type { ReactNode } from 'react';
import { Button } from './button';
import { useConfirm } from './dialog';

const QUESTION = {
  title: 'Discard your changes?',
  text: 'This will go back to what was last saved.',
  action: 'Discard them',
  cancel: 'Keep them',
  danger: true,
};

interface Props {
  label?: string;
  onDiscard(): void;
}

/** Throws away what the user has typed, after asking. */
export function DiscardChanges({ label = 'Discard my changes', onDiscard }: Props): ReactNode {
  const confirm = useConfirm();
  return (
    <Button kind="quietDanger" label={label} onPress={async () => (await confirm(QUESTION)) && onDiscard()} />
  );
}
