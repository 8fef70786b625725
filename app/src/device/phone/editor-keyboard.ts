import { use, useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import { PageScrollContext } from '../../ui/page-scroll';

const MARGIN = 8;
const LEAST_ROOM = 160;

/**
 * A scroll view follows the caret of a text input, but not one inside a web view. So while someone types, the
 * editor's `frame` moves to the top of the page and takes the `room` above the keyboard, and scrolls by itself.
 */
export function useRoomAboveKeyboard(focused: boolean): {
  frame: RefObject<View | null>;
  room: number | undefined;
} {
  const page = use(PageScrollContext);
  const frame = useRef<View>(null);
  const [room, setRoom] = useState<number>();

  useEffect(() => {
    function fit(): void {
      const keyboard = Keyboard.metrics();
      const scroller = page?.current;
      if (!focused || !keyboard || !scroller) return setRoom(undefined);
      scroller
        .getNativeScrollRef()
        ?.measureInWindow((_x, top) => setRoom(Math.max(keyboard.screenY - top - 2 * MARGIN, LEAST_ROOM)));
      frame.current?.measureLayout(scroller.getNativeScrollRef() as View, (_x, y) =>
        scroller.scrollTo({ y: y - MARGIN }),
      );
    }
    fit();
    const listeners = [
      Keyboard.addListener('keyboardDidShow', fit),
      Keyboard.addListener('keyboardDidHide', fit),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [focused, page]);

  return { frame, room };
}
