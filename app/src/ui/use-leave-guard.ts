import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useClosingGuard } from './closing-guard';
import { useConfirm } from './dialog';

/**
 * Asks before a form with unsaved changes is left, or its tab closed. Call what it returns to leave without being
 * asked. A phone ends an app without asking, so whatever is typed belongs in `useKept` or `useKeptForm`.
 */
export function useLeaveGuard(unsaved: boolean, discard?: () => Promise<void>): (go?: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const done = useRef(false);
  useClosingGuard(unsaved);
  useEffect(() => {
    if (unsaved) done.current = false;
  }, [unsaved]);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: 'Leave without saving?',
      text: 'What you changed here will not be kept.',
      action: 'Leave',
      cancel: 'Stay',
      danger: true,
    };
    if (!done.current) {
      if (!(await confirm(question))) return;
      await discard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(
    (go = navigation.goBack) => {
      done.current = true;
      go();
    },
    [navigation],
  );
}
