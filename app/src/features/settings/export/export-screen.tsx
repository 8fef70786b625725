import { useKeepAwake } from 'expo-keep-awake';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useOnline, useSession } from '../../../data/app-services';
import { useUserData } from '../../../data/user-data';
import { useVault } from '../../../data/vault/hooks';
import { useDevice } from '../../../device/context';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Notice } from '../../../ui/notice';
import { Point } from '../../../ui/point';
import { ProgressBar } from '../../../ui/progress';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { makeExport, type Progress } from './make-export';

/** A list is what a finished copy lacks. */
type State = 'idle' | 'making' | 'failed' | string[];

/** The export runs for as long as this is on the screen. */
function Making({ onEnd }: { onEnd: (state: State) => void }): ReactNode {
  const sources = {
    ...useUserData(),
    session: useSession(),
    vault: useVault(),
    startFile: useDevice().startFile,
  };
  const [progress, setProgress] = useState<Progress>({ label: 'Gathering everything', done: 0 });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const make = useEffectEvent(async (signal: AbortSignal) => {
    const outcome = await makeExport(sources, setProgress, signal).catch(() => 'failed' as const);
    if (!signal.aborted) onEnd(outcome);
  });
  useEffect(() => {
    const stop = new AbortController();
    void make(stop.signal);
    return () => stop.abort();
  }, []);

  return <ProgressBar {...progress} />;
}

function Ready({ missing }: { missing: string[] }): ReactNode {
  if (missing.length === 0)
    return (
      <Notice
        tone="primary"
        text="Your copy is ready. Open it, and begin with the page called “Start here”."
      />
    );
  return (
    <Notice tone="memory" text="Your copy is ready, but some things are not in it.">
      {missing.map((gap) => (
        <Text key={gap} variant="small">
          {gap}
        </Text>
      ))}
    </Notice>
  );
}

export function ExportScreen(): ReactNode {
  const { noun } = useDevice();
  const online = useOnline();
  const [state, setState] = useState<State>('idle');
  return (
    <Screen
      title="Download your data"
      intro="One file with everything of yours, to keep. It opens without this app."
    >
      <Card style={{ gap: 20 }}>
        <Point
          icon={NotebookPen}
          title="Your writing"
          text="Journal, letters, chats and plans, as pages to read or print"
        />
        <Point icon={Images} tone="memory" title="Your memories and photos" text="All that you have added" />
        <Point
          icon={FolderLock}
          title="Your documents"
          text="They are not locked in the copy, so keep it somewhere private"
        />
      </Card>
      <Notice
        text={
          !online &&
          state === 'idle' &&
          `You're offline. A copy made now has only the writing on this ${noun}.`
        }
      />
      <Notice
        tone="danger"
        text={
          state === 'failed' &&
          `The copy could not be made. Please check that this ${noun} has room, and try again.`
        }
      />
      {Array.isArray(state) && <Ready missing={state} />}
      {state === 'making' && <Making onEnd={setState} />}
      {state === 'making' ? (
        <Button label="Stop" onPress={() => setState('idle')} />
      ) : (
        <Button kind="main" icon={Download} label="Make my copy" onPress={() => setState('making')} />
      )}
    </Screen>
  );
}
