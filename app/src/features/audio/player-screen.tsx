import type { AudioTrack } from '@grief/shared/contract/audio';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useProfile } from '../../data/user-data';
import { useDevice } from '../../device/context';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { RADIUS } from '../../ui/tokens';
import { Controls } from './controls';
import { Cover } from './cover';
import { DownloadControl } from './download-control';
import { useDownloadedBytes, useDownloads } from './downloads';
import { isLocked, lengthOf, PAYWALL, useTracks } from './tracks';
import { Transcript } from './transcript';

const VOICE = 'Synthetic voice';

function Session({ track }: { track: AudioTrack }): ReactNode {
  const { serverUrl } = useDevice();
  const { tracks: downloads } = useDownloads();
  const copy = downloads?.find(({ id }) => id === track.id);
  const bytes = useDownloadedBytes(track.id, copy !== undefined);
  if (!downloads || bytes === undefined) return null;

  const { title, durationSec, transcript } = copy ?? track;
  return (
    <>
      <Controls
        recording={{ title, artist: VOICE, source: bytes ?? serverUrl + track.url }}
        durationSec={durationSec}
      />
      <Stack>
        {/* Not until the copy has been read, or a quick press on Play would still need a connection. */}
        <DownloadControl track={track} downloaded={copy !== undefined && bytes !== null} />
        <Transcript paragraphs={transcript} />
      </Stack>
    </>
  );
}

export function PlayerScreen({ route }: ScreenProps<'AudioPlayer'>): ReactNode {
  const profile = useProfile();
  const { height } = useWindowDimensions();
  const tracks = useTracks();
  const place = tracks.data?.findIndex(({ id }) => id === route.params.id) ?? -1;
  const track = tracks.data?.[place];

  if (!track) {
    return (
      <Screen title={tracks.data ? 'This session is not available' : 'Listen'}>
        <Loaded from={tracks}>
          {() => <Button kind="main" label="See all the sessions" to={{ screen: 'AudioLibrary' }} />}
        </Loaded>
      </Screen>
    );
  }
  return (
    <Screen eyebrow={`${lengthOf(track)} · ${VOICE}`} title={track.title} intro={track.summary}>
      <Cover
        place={place}
        style={{ height: Math.min(200, height / 5), borderRadius: RADIUS.card, marginBottom: -8 }}
      />
      {isLocked(track, profile) ? (
        <Stack>
          <Notice icon={Lock} text="This session is part of Premium." />
          <Button kind="main" label="About Premium" to={PAYWALL} />
        </Stack>
      ) : (
        <Session key={track.id} track={track} />
      )}
    </Screen>
  );
}
