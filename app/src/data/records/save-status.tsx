import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { useClosingGuard } from '../../ui/closing-guard';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { useOnline } from '../app-services';
import type { DraftStatus } from './draft';
import { NOT_SAVED } from './store';

/** Without a pause, the words would flicker with every key. */
const PAUSE_MS = 500;

interface Props {
  /** What `useDraft` gives. */
  draft: { status: DraftStatus; settle(): Promise<boolean> };
}

/** Says whether writing is saved. While it could not be, it offers to try again and asks before the screen is left. */
export function SaveStatus({ draft: { status, settle } }: Props): ReactNode {
  const { noun, toast } = useDevice();
  const online = useOnline();
  const [paused, setPaused] = useState(false);
  useLeaveGuard(status === 'failed');
  // A save outlives its screen, but not its tab.
  useClosingGuard(status === 'saving');

  useEffect(() => {
    // The notice may be scrolled out of sight.
    if (status === 'failed') toast('Your latest words have not been saved.');
    if (status !== 'saved') return setPaused(false);
    const timer = setTimeout(() => setPaused(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [status, toast]);

  if (status === 'failed') {
    return (
      <Notice tone="danger" text={NOT_SAVED}>
        <Button label="Try saving again" onPress={settle} />
      </Notice>
    );
  }
  const shown = status === 'saved' && !paused ? 'saving' : status;
  const words = {
    untouched: 'This saves as you write.',
    saving: 'Saving…',
    saved: online ? 'Saved' : `You're offline. This is saved on your ${noun}.`,
  };
  return (
    <Inline gap={4} style={{ flexWrap: 'nowrap' }}>
      {shown === 'saved' && <Icon glyph={Check} size={18} />}
      <Text variant="small" color="textSoft">
        {words[shown]}
      </Text>
    </Inline>
  );
}
