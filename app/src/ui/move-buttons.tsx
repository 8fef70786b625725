import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import { Button } from './button';

interface Props {
  /** What is moved, for a screen reader. */
  name: string;
  /** Its place in the list. */
  index: number;
  /** Each is undefined at its end of the list. */
  onUp: (() => unknown) | undefined;
  onDown: (() => unknown) | undefined;
}

/** Puts a list in order without dragging. */
export function MoveButtons({ name, index, onUp, onDown }: Props): ReactNode {
  const up = useRef<View>(null);
  const down = useRef<View>(null);
  const pressed = useRef(false);
  const [isFirst, isLast] = [!onUp, !onDown];

  // Reaching an end disables the button that has the keyboard's focus, so the other one takes it.
  useEffect(() => {
    if (pressed.current && isFirst) down.current?.focus();
    if (pressed.current && isLast) up.current?.focus();
    pressed.current = false;
  }, [index, isFirst, isLast]);

  function press(move: Props['onUp']): void {
    pressed.current = true;
    move?.();
  }

  return (
    <>
      <Button
        ref={up}
        kind="quiet"
        icon={ArrowUp}
        label="Up"
        spokenLabel={`Move up: ${name}`}
        disabled={isFirst}
        onPress={() => press(onUp)}
      />
      <Button
        ref={down}
        kind="quiet"
        icon={ArrowDown}
        label="Down"
        spokenLabel={`Move down: ${name}`}
        disabled={isLast}
        onPress={() => press(onDown)}
      />
    </>
  );
}
