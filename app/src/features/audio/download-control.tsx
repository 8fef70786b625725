import type { AudioTrack } from '@grief/shared/contract/audio';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { useRef, useState, type ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { useDevice } from '../../device/context';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { useDownloads } from './downloads';
import { readRecording } from './read-recording';
import { sizeOf } from './tracks';

export function DownloadControl({
  track,
  downloaded,
}: {
  track: AudioTrack;
  downloaded: boolean;
}): ReactNode {
  const { network, serverUrl, noun } = useDevice();
  const downloads = useDownloads();
  const [done, setDone] = useState(0);
  const cancelling = useRef<AbortController>(null);

  // It carries on if the user leaves the screen, and the library shows it when it is in.
  const download = useAction(async () => {
    const { signal } = (cancelling.current = new AbortController());
    setDone(0);
    try {
      const response = await network.fetch(serverUrl + track.url, { signal });
      await downloads.keep(track, await readRecording(response, track.sizeBytes, setDone));
    } catch (failure) {
      if (!signal.aborted) throw failure;
    }
  });
  const remove = useAction(() => downloads.remove([track]));

  if (downloaded) {
    return (
      <Stack>
        <Notice
          tone="primary"
          icon={Check}
          text={`Downloaded to this ${noun}. It plays without a connection.`}
        >
          <Button kind="quiet" label="Remove download" busy={remove.busy} onPress={remove.run} />
        </Notice>
        <Notice tone="danger" text={remove.error} />
      </Stack>
    );
  }
  return (
    <Stack>
      {download.busy && <ProgressBar label={`Downloading, ${Math.floor(done * 100)}%`} done={done} />}
      <Notice tone="danger" text={download.error} />
      {download.busy ? (
        <Button label="Cancel download" onPress={() => cancelling.current?.abort()} />
      ) : (
        <Button icon={Download} label={`Download (${sizeOf([track])})`} onPress={download.run} />
      )}
    </Stack>
  );
}
