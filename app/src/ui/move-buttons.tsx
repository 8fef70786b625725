import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Button } from './button';

interface Props {
  /** What is moved, for a screen reader. */
  name: string;
  /** Each is undefined at its end of the list. */
  onUp: (() => unknown) | undefined;
  onDown: (() => unknown) | undefined;
}

/** Puts a list in order without dragging. */
export function MoveButtons({ name, onUp, onDown }: Props): ReactNode {
  return (
    <>
      <Button
        kind="quiet"
        icon={ArrowUp}
        label="Up"
        spokenLabel={`Move up: ${name}`}
        disabled={!onUp}
        onPress={() => onUp?.()}
      />
      <Button
        kind="quiet"
        icon={ArrowDown}
        label="Down"
        spokenLabel={`Move down: ${name}`}
        disabled={!onDown}
        onPress={() => onDown?.()}
      />
    </>
  );
}
