import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './dialog';

/** Asks before a form with unsaved changes is left. Call what it returns to leave without being asked. */
export function useLeaveGuard(unsaved: boolean): (go?: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const done = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: 'Leave without saving?',
      text: 'What you changed here will not be kept.',
      action: 'Leave',
      cancel: 'Stay',
      danger: true,
    };
    if (done.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return (go = navigation.goBack) => {
    done.current = true;
    go();
  };
}
