import type { AudioTrack } from '@grief/shared/contract/audio';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useOnline } from '../../data/app-services';
import { useAction } from '../../data/use-action';
import { useProfile } from '../../data/user-data';
import { Button } from '../../ui/button';
import { Row } from '../../ui/card';
import { Inline, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Notice, Tag } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/tokens';
import { Cover } from './cover';
import { useDownloads } from './downloads';
import { isLocked, lengthOf, PAYWALL, sizeOf, useTracks } from './tracks';

interface RowProps {
  track: AudioTrack;
  place: number;
  downloaded: boolean;
}

function TrackRow({ track, place, downloaded }: RowProps): ReactNode {
  const locked = isLocked(track, useProfile());
  return (
    <Row
      title={track.title}
      titleVariant="name"
      hint={track.summary}
      leading={<Cover place={place} style={{ width: 56, height: 72, borderRadius: RADIUS.control }} />}
      to={locked ? PAYWALL : { screen: 'AudioPlayer', params: { id: track.id } }}
    >
      <Inline gap={8} style={{ marginTop: 4 }}>
        <Text variant="small" color="primary">
          {lengthOf(track)}
        </Text>
        <Tag icon={Lock} text={locked && 'Premium'} />
        <Tag icon={Check} tone="primary" text={downloaded && !locked && 'Downloaded'} />
      </Inline>
    </Row>
  );
}

export function LibraryScreen(): ReactNode {
  const online = useOnline();
  const { tracks: downloaded = [], remove } = useDownloads();
  const removeAll = useAction(() => remove(downloaded));
  return (
    <Screen title="Listen" intro="Quiet sessions with long pauses, read by a synthetic voice.">
      <Loaded from={useTracks()}>
        {(tracks) => (
          <Stack>
            <Notice text={!online && "You're offline. Sessions that you have downloaded still play."} />
            {tracks.map((track, place) => (
              <TrackRow
                key={track.id}
                track={track}
                place={place}
                downloaded={downloaded.some(({ id }) => id === track.id)}
              />
            ))}
          </Stack>
        )}
      </Loaded>
      <Notice tone="danger" text={removeAll.error} />
      {downloaded.length > 0 && (
        <Button
          kind="quiet"
          label={`Remove all downloads (${sizeOf(downloaded)})`}
          busy={removeAll.busy}
          onPress={removeAll.run}
        />
      )}
    </Screen>
  );
}
